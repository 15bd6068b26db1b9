from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st
from selectolax.lexbor import LexborHTMLParser
from starlette.datastructures import FormData

from garita.console.fields import NumberField
from garita.console.forms import ConsoleForm


class PriceForm(ConsoleForm):
    price = NumberField("Precio", max_decimal_places=5)


@given(st.integers(1, 10**7), st.integers(0, 5))
def test_stored_number_reads_back_from_its_field(digits, decimal_places):
    price = Decimal(digits).scaleb(-decimal_places)
    rendered_input = LexborHTMLParser(PriceForm(price=price).price()).css_first("input")

    submitted_form = PriceForm(FormData({"price": rendered_input.attributes["value"]}))

    assert submitted_form.price.data == price

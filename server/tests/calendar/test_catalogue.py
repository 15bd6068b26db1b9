from garita.calendar.indicators import list_indicators
from garita.console.calendar.indicators import IndicatorForm


async def test_every_shipped_indicator_passes_the_editors_form(session, shipped_content):
    forms = {
        indicator.subject: IndicatorForm(obj=indicator)
        for indicator in await list_indicators(session)
    }

    assert len(forms) > 300
    assert {subject: form.errors for subject, form in forms.items() if not form.validate()} == {}

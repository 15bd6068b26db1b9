from uuid import uuid4

from wtforms import (
    BooleanField,
    FieldList,
    Form,
    FormField,
    HiddenField,
    IntegerField,
    SelectField,
    StringField,
    TextAreaField,
    ValidationError,
)
from wtforms.validators import UUID, Optional, Regexp
from wtforms.widgets import HiddenInput

from garita.articles import content
from garita.articles.covers import COVER_ID_PATTERN, MAX_COVER_BYTES
from garita.articles.editing import UNSAVED_VERSION
from garita.articles.labels import CATEGORY_LABELS, KIND_LABELS, LEVEL_KIND_LABELS, STATUS_LABELS
from garita.articles.models import Article, ArticleCategory, ArticleKind, ArticleStatus, LevelKind
from garita.console.fields import (
    INSTRUMENT_CHOICES,
    MAX_PRICE_DECIMALS,
    InstantField,
    NumberField,
    RichTextField,
    UploadField,
)
from garita.console.forms import ConsoleForm


class LevelForm(Form):
    class Meta:
        locales = ["es"]

    label = StringField(
        "Etiqueta", default="", render_kw={"maxlength": content.MAX_LEVEL_LABEL_LENGTH}
    )
    kind = SelectField(
        "Tipo", choices=list(LEVEL_KIND_LABELS.items()), coerce=LevelKind, default=LevelKind.SUPPORT
    )
    price = NumberField("Precio", max_decimal_places=MAX_PRICE_DECIMALS)
    upper_price = NumberField("Hasta (zona)", max_decimal_places=MAX_PRICE_DECIMALS)

    def validate_price(self, field: NumberField) -> None:
        if field.data is None and (self["label"].data or self.upper_price.data is not None):
            raise ValidationError("Falta el precio.")


class ArticleForm(ConsoleForm):
    """Parses what the editor typed. The rules on it are in garita.articles.content."""

    article_id = HiddenField(validators=[UUID()], default=lambda: str(uuid4()))
    version = IntegerField(widget=HiddenInput(), default=UNSAVED_VERSION)
    # The value of the button that was pressed.
    status = SelectField(choices=list(STATUS_LABELS.items()), coerce=ArticleStatus)

    title = StringField("Título")
    summary = TextAreaField(
        "Resumen",
        description="Siempre es público: aparece en los enlaces y como adelanto de un premium.",
    )
    body = RichTextField(
        "Texto",
        description="En Análisis, cada subtítulo y su primer párrafo forman el informe breve.",
    )
    kind = SelectField(
        "Tipo", choices=list(KIND_LABELS.items()), coerce=ArticleKind, default=ArticleKind.NEWS
    )
    category = SelectField(
        "Categoría",
        choices=list(CATEGORY_LABELS.items()),
        coerce=ArticleCategory,
        default=ArticleCategory.MARKETS,
    )
    author_role = StringField("Firma", default="Redacción", description="Un cargo o una mesa.")
    is_premium = BooleanField("Solo para miembros premium")
    symbol = SelectField("Gráfico", choices=[("", "Sin gráfico"), *INSTRUMENT_CHOICES], default="")
    levels = FieldList(
        FormField(LevelForm),
        min_entries=content.MAX_LEVEL_COUNT,
        max_entries=content.MAX_LEVEL_COUNT,
    )
    cover = UploadField(
        "Portada",
        max_size=MAX_COVER_BYTES,
        accept="image/jpeg,image/png,image/webp",
        description="JPEG, PNG o WebP de hasta 10 MB. Sin portada se usa una ilustración.",
    )
    cover_id = HiddenField(validators=[Optional(), Regexp(COVER_ID_PATTERN)])
    remove_cover = BooleanField("Quitar la portada")
    scheduled_at = InstantField("Programar para", validators=[Optional()])

    def get_content(self) -> content.ArticleContent:
        return content.ArticleContent(
            title=self.title.data or "",
            summary=self.summary.data or "",
            body=self.body.data or "",
            category=self.category.data,
            kind=self.kind.data,
            author_role=self.author_role.data or "",
            is_premium=self.is_premium.data,
            symbols=[self.symbol.data] if self.symbol.data else [],
            levels=[
                content.LevelContent(**level)
                for level in self.levels.data
                if level["price"] is not None
            ],
            cover_id=self.cover_id.data or None,
        )


def create_edit_form(article: Article) -> ArticleForm:
    is_scheduled = article.status is ArticleStatus.SCHEDULED
    return ArticleForm(
        obj=article,
        article_id=article.id,
        symbol=next(iter(article.symbols), ""),
        scheduled_at=article.published_at if is_scheduled else None,
    )

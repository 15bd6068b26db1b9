import pytest

from garita.billing.production import StoreReceiptVerifier
from garita.core.settings import ConfigurationError


@pytest.mark.parametrize("name", ["app_store_root_certificate_path", "play_service_account_path"])
def test_file_of_the_wrong_format_is_named_but_not_quoted(billing_settings, name):
    path = getattr(billing_settings, name)
    path.write_text("-----BEGIN PRIVATE KEY-----")

    with pytest.raises(ConfigurationError, match=path.name) as raised:
        StoreReceiptVerifier(billing_settings)

    assert "BEGIN" not in str(raised.value)

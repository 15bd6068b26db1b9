"""Limits on the account forms.

A mobile carrier puts thousands of readers behind one network address, so the limits by address
alone are high, and the strict ones count by email.
"""

from datetime import timedelta

from garita.core.rate_limits import RateLimit

QUARTER_HOUR = timedelta(minutes=15)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)

SIGN_IN_BY_EMAIL_AND_ADDRESS = RateLimit("sign_in_by_email_and_address", 10, QUARTER_HOUR)
SIGN_IN_BY_ADDRESS = RateLimit("sign_in_by_address", 600, QUARTER_HOUR)
# Higher than what one address can use in an hour, so that one address cannot lock an account.
SIGN_IN_BY_EMAIL = RateLimit("sign_in_by_email", 100, HOUR)

SIGN_UP_BY_ADDRESS = RateLimit("sign_up_by_address", 300, HOUR)

PASSWORD_CHECK_BY_USER = RateLimit("password_check_by_user", 10, QUARTER_HOUR)

RESET_BY_ADDRESS = RateLimit("reset_by_address", 300, HOUR)
RESET_CODE_BY_EMAIL = RateLimit("reset_code_by_email", 3, QUARTER_HOUR)
RESET_CODE_BY_EMAIL_DAILY = RateLimit("reset_code_by_email_daily", 10, DAY)

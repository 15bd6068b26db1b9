"""The development entry point, its fakes and its demonstration data. Production imports none."""

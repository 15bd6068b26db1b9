import threading

from garita.accounts import passwords
from garita.accounts.passwords import hash_password, verify_password


async def test_hash_uses_bcrypt_sha256():
    assert (await hash_password("contraseña")).startswith("$bcrypt-sha256$")


async def test_passwords_that_differ_after_byte_72_are_different():
    password_hash = await hash_password("x" * 72 + "a")

    assert await verify_password("x" * 72 + "a", password_hash)
    assert not await verify_password("x" * 72 + "b", password_hash)


async def test_passwords_that_differ_after_a_nul_character_are_different():
    password_hash = await hash_password("password\0a")

    assert not await verify_password("password\0b", password_hash)


async def test_composed_and_decomposed_letters_are_the_same():
    password_hash = await hash_password("contrase\u00f1a")

    assert await verify_password("contrasen\u0303a", password_hash)


async def test_oversized_password_does_not_match():
    assert not await verify_password("x" * 10_000, await hash_password("contraseña"))


async def test_hashing_runs_off_the_event_loop(monkeypatch):
    monkeypatch.setattr(passwords._context, "hash", lambda _secret: threading.get_ident())

    assert await hash_password("contraseña") != str(threading.get_ident())

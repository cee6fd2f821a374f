import pytest

each_setting = pytest.mark.parametrize("name", ["reminders", "email"])


@each_setting
async def test_switching_off_is_idempotent(api, name):
    user = await api.create_user()

    await user.put(f"/me/notification-settings/{name}", {"isEnabled": False})
    await user.put(f"/me/notification-settings/{name}", {"isEnabled": False})

    assert await user.get("/me/notification-settings") == {"disabledNames": [name]}


@each_setting
async def test_setting_can_be_switched_back_on(api, name):
    user = await api.create_user()
    await user.put(f"/me/notification-settings/{name}", {"isEnabled": False})

    await user.put(f"/me/notification-settings/{name}", {"isEnabled": True})

    assert await user.get("/me/notification-settings") == {"disabledNames": []}

import pytest

from tests.support.mailbox import wait_for_deliveries
from tests.support.processes import ListeningProcess, wait_until
from tests.support.roster import invite_emails


async def test_killed_server_loses_and_doubles_no_write(load, servers):
    async def restart_server():
        await servers[0].kill()
        await servers[0].start()

    await load.send_writes(servers, restart_server)

    assert load.transport_error_count > 0
    assert await load.count_added_rows() == load.acknowledged_rows


@pytest.mark.parametrize("stop_process", [ListeningProcess.terminate, ListeningProcess.kill])
async def test_mysql_restart_loses_and_doubles_no_write(load, servers, mysql, stop_process):
    async def restart_mysql():
        await stop_process(mysql)
        await mysql.start()

    await load.send_writes(servers, restart_mysql)

    assert load.unavailable_count > 0
    assert await load.count_added_rows() == load.acknowledged_rows


async def test_stalled_mail_server_loses_and_doubles_nothing(load, servers, mailbox, club):
    recipients = [f"invitee{index}@example.com" for index in range(20)]

    async def stall_mail_server():
        mailbox.is_responsive.clear()
        await invite_emails(club, recipients)
        await wait_until(lambda: servers[0].read_log_entries("delivery_deferred"))

    await load.send_writes(servers, stall_mail_server)
    mailbox.is_responsive.set()
    await wait_for_deliveries(load.runtime)

    assert await load.count_added_rows() == load.acknowledged_rows
    assert [len(mailbox.list_texts(recipient)) for recipient in recipients] == [1] * 20

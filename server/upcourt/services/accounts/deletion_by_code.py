"""Account deletion on proof of an emailed code, for someone who no longer has the app."""

from upcourt.models.accounts import CodePurpose
from upcourt.schemas.auth import AccountDeletionPreview, DeleteAccountRequest
from upcourt.services.accounts.codes import redeem_code, request_code, verify_code
from upcourt.services.accounts.deletion import delete_account, preview_deletion
from upcourt.services.accounts.memberships import confirm_address
from upcourt.services.context import Context


async def request_deletion_code(context: Context, email: str) -> None:
    await request_code(context, email, CodePurpose.DELETE_ACCOUNT)


async def preview_deletion_with_code(
    context: Context, email: str, code: str
) -> AccountDeletionPreview:
    email_code = await verify_code(context, email, CodePurpose.DELETE_ACCOUNT, code)
    return await preview_deletion(context, email_code.user_id)


async def delete_account_with_code(
    context: Context, email: str, code: str, request: DeleteAccountRequest
) -> None:
    user = await redeem_code(context, email, CodePurpose.DELETE_ACCOUNT, code)
    # The code proves ownership, so memberships under the address are anonymized too.
    await confirm_address(context, user)
    await delete_account(context, user.id, request)

from typing import Annotated

from pydantic import Field

from upcourt.schemas.base import DisplayName, EmailAddress, Schema, SingleLine

NewPassword = Annotated[str, Field(min_length=8, max_length=128)]
CurrentPassword = Annotated[str, Field(min_length=1, max_length=128)]
EmailedCode = Annotated[str, Field(min_length=6, max_length=6), SingleLine]


class SignUpRequest(Schema):
    email: EmailAddress
    password: NewPassword
    display_name: DisplayName


class SignInRequest(Schema):
    email: EmailAddress
    password: CurrentPassword


class ConfirmEmailRequest(Schema):
    code: EmailedCode


class EmailRequest(Schema):
    email: EmailAddress


class ResetPasswordRequest(Schema):
    email: EmailAddress
    code: EmailedCode
    password: NewPassword


class ChangePasswordRequest(Schema):
    current_password: CurrentPassword
    new_password: NewPassword


class ProfileRequest(Schema):
    display_name: DisplayName


class DeleteAccountRequest(Schema):
    erase_messages: bool = False


class GroupToDelete(Schema):
    id: int
    name: str


class AccountDeletionPreview(Schema):
    groups_to_delete: list[GroupToDelete]


class UserResponse(Schema):
    id: int
    email: str
    display_name: str
    email_verified: bool


class SessionResponse(Schema):
    token: str
    user: UserResponse

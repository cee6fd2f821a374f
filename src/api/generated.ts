// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from '@/api/baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    checkLiveness: build.query<CheckLivenessApiResponse, CheckLivenessApiArg>({
      query: () => ({ url: `/health/live` }),
    }),
    checkReadiness: build.query<CheckReadinessApiResponse, CheckReadinessApiArg>({
      query: () => ({ url: `/health/ready` }),
    }),
    getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
      query: (queryArg) => ({ url: `/groups/${queryArg.groupId}/home` }),
    }),
    listGroupEvents: build.query<ListGroupEventsApiResponse, ListGroupEventsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${queryArg.groupId}/events`,
        params: {
          period: queryArg.period,
          cursor: queryArg.cursor,
        },
      }),
    }),
    listSeriesEvents: build.query<ListSeriesEventsApiResponse, ListSeriesEventsApiArg>({
      query: (queryArg) => ({ url: `/series/${queryArg.seriesId}/events` }),
    }),
    getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
      query: (queryArg) => ({ url: `/events/${queryArg.eventId}` }),
    }),
    changeEvent: build.mutation<ChangeEventApiResponse, ChangeEventApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}`,
        method: 'PUT',
        body: queryArg.changeEventRequest,
      }),
    }),
    listThreads: build.query<ListThreadsApiResponse, ListThreadsApiArg>({
      query: (queryArg) => ({ url: `/groups/${queryArg.groupId}/threads` }),
    }),
    listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
      query: (queryArg) => ({ url: `/groups/${queryArg.groupId}/contacts` }),
    }),
    openDirectThread: build.mutation<OpenDirectThreadApiResponse, OpenDirectThreadApiArg>({
      query: (queryArg) => ({
        url: `/members/${queryArg.memberId}/thread`,
        method: 'PUT',
      }),
    }),
    listMessages: build.mutation<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/threads/${queryArg.threadId}/messages`,
        method: 'GET',
        params: {
          cursor: queryArg.cursor,
          afterSequence: queryArg.afterSequence,
        },
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: (queryArg) => ({
        url: `/threads/${queryArg.threadId}/messages`,
        method: 'POST',
        body: queryArg.sendMessageRequest,
      }),
    }),
    markThreadRead: build.mutation<MarkThreadReadApiResponse, MarkThreadReadApiArg>({
      query: (queryArg) => ({
        url: `/threads/${queryArg.threadId}/read-marker`,
        method: 'PUT',
        body: queryArg.readMarkerRequest,
      }),
    }),
    setThreadMuted: build.mutation<SetThreadMutedApiResponse, SetThreadMutedApiArg>({
      query: (queryArg) => ({
        url: `/threads/${queryArg.threadId}/mute`,
        method: 'PUT',
        body: queryArg.muteRequest,
      }),
    }),
    answerEvent: build.mutation<AnswerEventApiResponse, AnswerEventApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}/rsvp`,
        method: 'PUT',
        body: queryArg.rsvpRequest,
      }),
    }),
    answerForMember: build.mutation<AnswerForMemberApiResponse, AnswerForMemberApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}/rsvps/${queryArg.memberId}`,
        method: 'PUT',
        body: queryArg.rsvpRequest,
      }),
    }),
    answerInAdvance: build.mutation<AnswerInAdvanceApiResponse, AnswerInAdvanceApiArg>({
      query: (queryArg) => ({
        url: `/rsvps/advance`,
        method: 'POST',
        body: queryArg.advanceRsvpRequest,
      }),
    }),
    listGroups: build.query<ListGroupsApiResponse, ListGroupsApiArg>({
      query: () => ({ url: `/groups` }),
    }),
    createGroup: build.mutation<CreateGroupApiResponse, CreateGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups`,
        method: 'POST',
        body: queryArg.groupRequest,
      }),
    }),
    joinGroup: build.mutation<JoinGroupApiResponse, JoinGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/join`,
        method: 'POST',
        body: queryArg.joinGroupRequest,
      }),
    }),
    updateGroup: build.mutation<UpdateGroupApiResponse, UpdateGroupApiArg>({
      query: (queryArg) => ({
        url: `/groups/${queryArg.groupId}`,
        method: 'PUT',
        body: queryArg.groupRequest,
      }),
    }),
    getGroupOverview: build.query<GetGroupOverviewApiResponse, GetGroupOverviewApiArg>({
      query: (queryArg) => ({ url: `/groups/${queryArg.groupId}/overview` }),
    }),
    regenerateInviteCode: build.mutation<
      RegenerateInviteCodeApiResponse,
      RegenerateInviteCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/groups/${queryArg.groupId}/invite-code`,
        method: 'POST',
      }),
    }),
    dismissRemovalNotice: build.mutation<
      DismissRemovalNoticeApiResponse,
      DismissRemovalNoticeApiArg
    >({
      query: (queryArg) => ({
        url: `/me/removal-notices/${queryArg.groupId}`,
        method: 'DELETE',
      }),
    }),
    getStandings: build.query<GetStandingsApiResponse, GetStandingsApiArg>({
      query: (queryArg) => ({ url: `/series/${queryArg.seriesId}/standings` }),
    }),
    getGroupStandings: build.query<GetGroupStandingsApiResponse, GetGroupStandingsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${queryArg.groupId}/standings`,
        params: {
          seriesId: queryArg.seriesId,
        },
      }),
    }),
    getRecord: build.query<GetRecordApiResponse, GetRecordApiArg>({
      query: (queryArg) => ({ url: `/members/${queryArg.memberId}/record` }),
    }),
    listMemberMatches: build.query<ListMemberMatchesApiResponse, ListMemberMatchesApiArg>({
      query: (queryArg) => ({
        url: `/members/${queryArg.memberId}/matches`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listPendingResults: build.query<ListPendingResultsApiResponse, ListPendingResultsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${queryArg.groupId}/pending-results`,
      }),
    }),
    submitResult: build.mutation<SubmitResultApiResponse, SubmitResultApiArg>({
      query: (queryArg) => ({
        url: `/results`,
        method: 'POST',
        body: queryArg.submitResultRequest,
      }),
    }),
    approveResult: build.mutation<ApproveResultApiResponse, ApproveResultApiArg>({
      query: (queryArg) => ({
        url: `/results/${queryArg.resultId}/approve`,
        method: 'POST',
      }),
    }),
    rejectResult: build.mutation<RejectResultApiResponse, RejectResultApiArg>({
      query: (queryArg) => ({
        url: `/results/${queryArg.resultId}/reject`,
        method: 'POST',
        body: queryArg.rejectResultRequest,
      }),
    }),
    correctResult: build.mutation<CorrectResultApiResponse, CorrectResultApiArg>({
      query: (queryArg) => ({
        url: `/results/${queryArg.resultId}/correct`,
        method: 'POST',
        body: queryArg.scoreRequest,
      }),
    }),
    approveResults: build.mutation<ApproveResultsApiResponse, ApproveResultsApiArg>({
      query: (queryArg) => ({
        url: `/groups/${queryArg.groupId}/results/approve`,
        method: 'POST',
        body: queryArg.approveResultsRequest,
      }),
    }),
    updateSubSlot: build.mutation<UpdateSubSlotApiResponse, UpdateSubSlotApiArg>({
      query: (queryArg) => ({
        url: `/assignments/${queryArg.assignmentId}/slots/${queryArg.memberId}`,
        method: 'PATCH',
        body: queryArg.updateSlotRequest,
      }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({
        url: `/auth/signup`,
        method: 'POST',
        body: queryArg.signUpRequest,
      }),
    }),
    confirmEmail: build.mutation<ConfirmEmailApiResponse, ConfirmEmailApiArg>({
      query: (queryArg) => ({
        url: `/auth/confirm`,
        method: 'POST',
        body: queryArg.confirmEmailRequest,
      }),
    }),
    resendConfirmation: build.mutation<ResendConfirmationApiResponse, ResendConfirmationApiArg>({
      query: () => ({ url: `/auth/resend`, method: 'POST' }),
    }),
    correctEmail: build.mutation<CorrectEmailApiResponse, CorrectEmailApiArg>({
      query: (queryArg) => ({
        url: `/auth/email`,
        method: 'PUT',
        body: queryArg.emailRequest,
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({
        url: `/auth/login`,
        method: 'POST',
        body: queryArg.signInRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/forgot-password`,
        method: 'POST',
        body: queryArg.emailRequest,
      }),
    }),
    resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
      query: (queryArg) => ({
        url: `/auth/reset-password`,
        method: 'POST',
        body: queryArg.resetPasswordRequest,
      }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/me` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: 'DELETE',
        body: queryArg.body,
      }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.profileRequest,
      }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({
        url: `/me/password`,
        method: 'PUT',
        body: queryArg.changePasswordRequest,
      }),
    }),
    previewAccountDeletion: build.query<
      PreviewAccountDeletionApiResponse,
      PreviewAccountDeletionApiArg
    >({
      query: () => ({ url: `/me/deletion-preview` }),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: (queryArg) => ({ url: `/groups/${queryArg.groupId}/members` }),
    }),
    updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
      query: (queryArg) => ({
        url: `/members/${queryArg.memberId}`,
        method: 'PATCH',
        body: queryArg.updateMemberRequest,
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: (queryArg) => ({
        url: `/members/${queryArg.memberId}`,
        method: 'DELETE',
      }),
    }),
    inviteGuest: build.mutation<InviteGuestApiResponse, InviteGuestApiArg>({
      query: (queryArg) => ({
        url: `/members/${queryArg.memberId}/invitation`,
        method: 'POST',
        body: queryArg.inviteGuestRequest,
      }),
    }),
    mergeGuest: build.mutation<MergeGuestApiResponse, MergeGuestApiArg>({
      query: (queryArg) => ({
        url: `/members/${queryArg.memberId}/merge`,
        method: 'POST',
        body: queryArg.mergeGuestRequest,
      }),
    }),
    previewImport: build.mutation<PreviewImportApiResponse, PreviewImportApiArg>({
      query: (queryArg) => ({
        url: `/groups/${queryArg.groupId}/members/import-preview`,
        method: 'POST',
        body: queryArg.bodyPreviewImport,
      }),
    }),
    importMembers: build.mutation<ImportMembersApiResponse, ImportMembersApiArg>({
      query: (queryArg) => ({
        url: `/groups/${queryArg.groupId}/members/import`,
        method: 'POST',
        body: queryArg.importRequest,
      }),
    }),
    resendInvitation: build.mutation<ResendInvitationApiResponse, ResendInvitationApiArg>({
      query: (queryArg) => ({
        url: `/invitations/${queryArg.invitationId}/resend`,
        method: 'POST',
      }),
    }),
    revokeInvitation: build.mutation<RevokeInvitationApiResponse, RevokeInvitationApiArg>({
      query: (queryArg) => ({
        url: `/invitations/${queryArg.invitationId}`,
        method: 'DELETE',
      }),
    }),
    acceptInvitation: build.mutation<AcceptInvitationApiResponse, AcceptInvitationApiArg>({
      query: (queryArg) => ({
        url: `/invitations/${queryArg.invitationId}/accept`,
        method: 'POST',
      }),
    }),
    declineInvitation: build.mutation<DeclineInvitationApiResponse, DeclineInvitationApiArg>({
      query: (queryArg) => ({
        url: `/invitations/${queryArg.invitationId}/decline`,
        method: 'POST',
      }),
    }),
    listVenues: build.query<ListVenuesApiResponse, ListVenuesApiArg>({
      query: (queryArg) => ({ url: `/groups/${queryArg.groupId}/venues` }),
    }),
    createVenue: build.mutation<CreateVenueApiResponse, CreateVenueApiArg>({
      query: (queryArg) => ({
        url: `/groups/${queryArg.groupId}/venues`,
        method: 'POST',
        body: queryArg.venueRequest,
      }),
    }),
    updateVenue: build.mutation<UpdateVenueApiResponse, UpdateVenueApiArg>({
      query: (queryArg) => ({
        url: `/venues/${queryArg.venueId}`,
        method: 'PUT',
        body: queryArg.venueRequest,
      }),
    }),
    deleteVenue: build.mutation<DeleteVenueApiResponse, DeleteVenueApiArg>({
      query: (queryArg) => ({
        url: `/venues/${queryArg.venueId}`,
        method: 'DELETE',
      }),
    }),
    listSeries: build.query<ListSeriesApiResponse, ListSeriesApiArg>({
      query: (queryArg) => ({ url: `/groups/${queryArg.groupId}/series` }),
    }),
    createSeries: build.mutation<CreateSeriesApiResponse, CreateSeriesApiArg>({
      query: (queryArg) => ({
        url: `/groups/${queryArg.groupId}/series`,
        method: 'POST',
        body: queryArg.createSeriesRequest,
      }),
    }),
    getNewSeriesEditor: build.query<GetNewSeriesEditorApiResponse, GetNewSeriesEditorApiArg>({
      query: (queryArg) => ({
        url: `/groups/${queryArg.groupId}/series-editor`,
      }),
    }),
    getSeries: build.query<GetSeriesApiResponse, GetSeriesApiArg>({
      query: (queryArg) => ({ url: `/series/${queryArg.seriesId}` }),
    }),
    updateSeries: build.mutation<UpdateSeriesApiResponse, UpdateSeriesApiArg>({
      query: (queryArg) => ({
        url: `/series/${queryArg.seriesId}`,
        method: 'PUT',
        body: queryArg.seriesRequest,
      }),
    }),
    getSeriesEditor: build.query<GetSeriesEditorApiResponse, GetSeriesEditorApiArg>({
      query: (queryArg) => ({ url: `/series/${queryArg.seriesId}/editor` }),
    }),
    finishSeries: build.mutation<FinishSeriesApiResponse, FinishSeriesApiArg>({
      query: (queryArg) => ({
        url: `/series/${queryArg.seriesId}/finish`,
        method: 'POST',
      }),
    }),
    getEventEditor: build.query<GetEventEditorApiResponse, GetEventEditorApiArg>({
      query: (queryArg) => ({ url: `/events/${queryArg.eventId}/editor` }),
    }),
    cancelEvent: build.mutation<CancelEventApiResponse, CancelEventApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}/cancel`,
        method: 'POST',
        body: queryArg.cancelEventRequest,
      }),
    }),
    getCourtDraft: build.query<GetCourtDraftApiResponse, GetCourtDraftApiArg>({
      query: (queryArg) => ({ url: `/events/${queryArg.eventId}/courts` }),
    }),
    saveCourts: build.mutation<SaveCourtsApiResponse, SaveCourtsApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}/courts`,
        method: 'PUT',
        body: queryArg.saveCourtsRequest,
      }),
    }),
    proposeCourts: build.mutation<ProposeCourtsApiResponse, ProposeCourtsApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}/assign`,
        method: 'POST',
        params: {
          version: queryArg.version,
        },
      }),
    }),
    publishCourts: build.mutation<PublishCourtsApiResponse, PublishCourtsApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}/publish`,
        method: 'POST',
        body: queryArg.publishCourtsRequest,
      }),
    }),
    getPublicLink: build.query<GetPublicLinkApiResponse, GetPublicLinkApiArg>({
      query: (queryArg) => ({
        url: `/series/${queryArg.seriesId}/public-link`,
      }),
    }),
    enablePublicLink: build.mutation<EnablePublicLinkApiResponse, EnablePublicLinkApiArg>({
      query: (queryArg) => ({
        url: `/series/${queryArg.seriesId}/public-link`,
        method: 'PUT',
      }),
    }),
    revokePublicLink: build.mutation<RevokePublicLinkApiResponse, RevokePublicLinkApiArg>({
      query: (queryArg) => ({
        url: `/series/${queryArg.seriesId}/public-link`,
        method: 'DELETE',
      }),
    }),
    exportStandings: build.query<ExportStandingsApiResponse, ExportStandingsApiArg>({
      query: (queryArg) => ({
        url: `/series/${queryArg.seriesId}/exports/standings`,
        params: {
          decimalSeparator: queryArg.decimalSeparator,
        },
      }),
    }),
    exportResults: build.query<ExportResultsApiResponse, ExportResultsApiArg>({
      query: (queryArg) => ({
        url: `/series/${queryArg.seriesId}/exports/results`,
        params: {
          decimalSeparator: queryArg.decimalSeparator,
        },
      }),
    }),
    callSubs: build.mutation<CallSubsApiResponse, CallSubsApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}/call-subs`,
        method: 'POST',
      }),
    }),
    remindMembers: build.mutation<RemindMembersApiResponse, RemindMembersApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}/remind`,
        method: 'POST',
      }),
    }),
    registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
      query: (queryArg) => ({
        url: `/me/device`,
        method: 'PUT',
        body: queryArg.deviceRequest,
      }),
    }),
    unregisterDevice: build.mutation<UnregisterDeviceApiResponse, UnregisterDeviceApiArg>({
      query: () => ({ url: `/me/device`, method: 'DELETE' }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/read`,
        method: 'POST',
        body: queryArg.markNotificationsReadRequest,
      }),
    }),
    getNotificationSettings: build.query<
      GetNotificationSettingsApiResponse,
      GetNotificationSettingsApiArg
    >({
      query: () => ({ url: `/me/notification-settings` }),
    }),
    updateNotificationSetting: build.mutation<
      UpdateNotificationSettingApiResponse,
      UpdateNotificationSettingApiArg
    >({
      query: (queryArg) => ({
        url: `/me/notification-settings/${queryArg.name}`,
        method: 'PUT',
        body: queryArg.notificationSettingRequest,
      }),
    }),
    blockMember: build.mutation<BlockMemberApiResponse, BlockMemberApiArg>({
      query: (queryArg) => ({
        url: `/members/${queryArg.memberId}/block`,
        method: 'PUT',
      }),
    }),
    listBlockedUsers: build.query<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>({
      query: () => ({ url: `/me/blocks` }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: (queryArg) => ({
        url: `/me/blocks/${queryArg.userId}`,
        method: 'DELETE',
      }),
    }),
    reportMessage: build.mutation<ReportMessageApiResponse, ReportMessageApiArg>({
      query: (queryArg) => ({
        url: `/messages/${queryArg.messageId}/reports`,
        method: 'POST',
        body: queryArg.reportRequest,
      }),
    }),
    reportMember: build.mutation<ReportMemberApiResponse, ReportMemberApiArg>({
      query: (queryArg) => ({
        url: `/members/${queryArg.memberId}/reports`,
        method: 'POST',
        body: queryArg.reportRequest,
      }),
    }),
    listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
      query: (queryArg) => ({ url: `/groups/${queryArg.groupId}/reports` }),
    }),
    dismissReport: build.mutation<DismissReportApiResponse, DismissReportApiArg>({
      query: (queryArg) => ({
        url: `/reports/${queryArg.reportId}/dismiss`,
        method: 'POST',
      }),
    }),
    removeReportedMessage: build.mutation<
      RemoveReportedMessageApiResponse,
      RemoveReportedMessageApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/${queryArg.reportId}/remove-message`,
        method: 'POST',
      }),
    }),
    requireSocketUpgrade: build.query<RequireSocketUpgradeApiResponse, RequireSocketUpgradeApiArg>({
      query: () => ({ url: `/ws` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type CheckLivenessApiResponse = /** status 200 Successful Response */ {
  [key: string]: string;
};
export type CheckLivenessApiArg = void;
export type CheckReadinessApiResponse = /** status 200 Successful Response */ {
  [key: string]: string;
};
export type CheckReadinessApiArg = void;
export type GetHomeApiResponse = /** status 200 Successful Response */ HomeResponse;
export type GetHomeApiArg = {
  groupId: number;
};
export type ListGroupEventsApiResponse = /** status 200 Successful Response */ EventPage;
export type ListGroupEventsApiArg = {
  groupId: number;
  period?: EventPeriod;
  cursor?: number | null;
};
export type ListSeriesEventsApiResponse = /** status 200 Successful Response */ EventList;
export type ListSeriesEventsApiArg = {
  seriesId: number;
};
export type GetEventApiResponse = /** status 200 Successful Response */ EventDetail;
export type GetEventApiArg = {
  eventId: number;
};
export type ChangeEventApiResponse = unknown;
export type ChangeEventApiArg = {
  eventId: number;
  changeEventRequest: ChangeEventRequest;
};
export type ListThreadsApiResponse = /** status 200 Successful Response */ ThreadList;
export type ListThreadsApiArg = {
  groupId: number;
};
export type ListContactsApiResponse = /** status 200 Successful Response */ ContactList;
export type ListContactsApiArg = {
  groupId: number;
};
export type OpenDirectThreadApiResponse =
  /** status 200 Successful Response */ DirectThreadResponse;
export type OpenDirectThreadApiArg = {
  memberId: number;
};
export type ListMessagesApiResponse = /** status 200 Successful Response */ MessagePage;
export type ListMessagesApiArg = {
  threadId: number;
  /** The `nextCursor` of a newer page. */
  cursor?: number | null;
  /** Return only what changed after this `lastSequence`. */
  afterSequence?: number | null;
};
export type SendMessageApiResponse = /** status 201 Successful Response */ MessageResponse;
export type SendMessageApiArg = {
  threadId: number;
  sendMessageRequest: SendMessageRequest;
};
export type MarkThreadReadApiResponse = unknown;
export type MarkThreadReadApiArg = {
  threadId: number;
  readMarkerRequest: ReadMarkerRequest;
};
export type SetThreadMutedApiResponse = unknown;
export type SetThreadMutedApiArg = {
  threadId: number;
  muteRequest: MuteRequest;
};
export type AnswerEventApiResponse = /** status 200 Successful Response */ RsvpStatus;
export type AnswerEventApiArg = {
  eventId: number;
  rsvpRequest: RsvpRequest;
};
export type AnswerForMemberApiResponse = /** status 200 Successful Response */ RsvpStatus;
export type AnswerForMemberApiArg = {
  memberId: number;
  eventId: number;
  rsvpRequest: RsvpRequest;
};
export type AnswerInAdvanceApiResponse = /** status 200 Successful Response */ AdvanceRsvpResponse;
export type AnswerInAdvanceApiArg = {
  advanceRsvpRequest: AdvanceRsvpRequest;
};
export type ListGroupsApiResponse = /** status 200 Successful Response */ GroupList;
export type ListGroupsApiArg = void;
export type CreateGroupApiResponse = /** status 201 Successful Response */ GroupResponse;
export type CreateGroupApiArg = {
  groupRequest: GroupRequest;
};
export type JoinGroupApiResponse = /** status 200 Successful Response */ GroupResponse;
export type JoinGroupApiArg = {
  joinGroupRequest: JoinGroupRequest;
};
export type UpdateGroupApiResponse = /** status 200 Successful Response */ GroupResponse;
export type UpdateGroupApiArg = {
  groupId: number;
  groupRequest: GroupRequest;
};
export type GetGroupOverviewApiResponse = /** status 200 Successful Response */ GroupOverview;
export type GetGroupOverviewApiArg = {
  groupId: number;
};
export type RegenerateInviteCodeApiResponse = /** status 200 Successful Response */ GroupResponse;
export type RegenerateInviteCodeApiArg = {
  groupId: number;
};
export type DismissRemovalNoticeApiResponse = unknown;
export type DismissRemovalNoticeApiArg = {
  groupId: number;
};
export type GetStandingsApiResponse = /** status 200 Successful Response */ StandingsTable;
export type GetStandingsApiArg = {
  seriesId: number;
};
export type GetGroupStandingsApiResponse = /** status 200 Successful Response */ GroupStandings;
export type GetGroupStandingsApiArg = {
  groupId: number;
  seriesId?: number | null;
};
export type GetRecordApiResponse = /** status 200 Successful Response */ PlayerRecord;
export type GetRecordApiArg = {
  memberId: number;
};
export type ListMemberMatchesApiResponse = /** status 200 Successful Response */ PlayedMatchPage;
export type ListMemberMatchesApiArg = {
  memberId: number;
  cursor?: number | null;
};
export type ListPendingResultsApiResponse = /** status 200 Successful Response */ PendingResultList;
export type ListPendingResultsApiArg = {
  groupId: number;
};
export type SubmitResultApiResponse = /** status 201 Successful Response */ ResultResponse;
export type SubmitResultApiArg = {
  submitResultRequest: SubmitResultRequest;
};
export type ApproveResultApiResponse = /** status 200 Successful Response */ ResultResponse;
export type ApproveResultApiArg = {
  resultId: number;
};
export type RejectResultApiResponse = /** status 200 Successful Response */ ResultResponse;
export type RejectResultApiArg = {
  resultId: number;
  rejectResultRequest: RejectResultRequest;
};
export type CorrectResultApiResponse = /** status 200 Successful Response */ ResultResponse;
export type CorrectResultApiArg = {
  resultId: number;
  scoreRequest: ScoreRequest;
};
export type ApproveResultsApiResponse =
  /** status 200 Successful Response */ ApproveResultsResponse;
export type ApproveResultsApiArg = {
  groupId: number;
  approveResultsRequest: ApproveResultsRequest;
};
export type UpdateSubSlotApiResponse = unknown;
export type UpdateSubSlotApiArg = {
  memberId: number;
  assignmentId: number;
  updateSlotRequest: UpdateSlotRequest;
};
export type SignUpApiResponse = /** status 201 Successful Response */ SessionResponse;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type ConfirmEmailApiResponse = /** status 200 Successful Response */ UserResponse;
export type ConfirmEmailApiArg = {
  confirmEmailRequest: ConfirmEmailRequest;
};
export type ResendConfirmationApiResponse = unknown;
export type ResendConfirmationApiArg = void;
export type CorrectEmailApiResponse = /** status 200 Successful Response */ UserResponse;
export type CorrectEmailApiArg = {
  emailRequest: EmailRequest;
};
export type SignInApiResponse = /** status 200 Successful Response */ SessionResponse;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  emailRequest: EmailRequest;
};
export type ResetPasswordApiResponse = /** status 200 Successful Response */ SessionResponse;
export type ResetPasswordApiArg = {
  resetPasswordRequest: ResetPasswordRequest;
};
export type GetProfileApiResponse = /** status 200 Successful Response */ UserResponse;
export type GetProfileApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  body: DeleteAccountRequest | null;
};
export type UpdateProfileApiResponse = /** status 200 Successful Response */ UserResponse;
export type UpdateProfileApiArg = {
  profileRequest: ProfileRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type PreviewAccountDeletionApiResponse =
  /** status 200 Successful Response */ AccountDeletionPreview;
export type PreviewAccountDeletionApiArg = void;
export type ListMembersApiResponse = /** status 200 Successful Response */ Roster;
export type ListMembersApiArg = {
  groupId: number;
};
export type UpdateMemberApiResponse = /** status 200 Successful Response */ MemberResponse;
export type UpdateMemberApiArg = {
  memberId: number;
  updateMemberRequest: UpdateMemberRequest;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  memberId: number;
};
export type InviteGuestApiResponse = unknown;
export type InviteGuestApiArg = {
  memberId: number;
  inviteGuestRequest: InviteGuestRequest;
};
export type MergeGuestApiResponse = unknown;
export type MergeGuestApiArg = {
  memberId: number;
  mergeGuestRequest: MergeGuestRequest;
};
export type PreviewImportApiResponse = /** status 200 Successful Response */ ImportPreview;
export type PreviewImportApiArg = {
  groupId: number;
  bodyPreviewImport: BodyPreviewImport;
};
export type ImportMembersApiResponse = /** status 200 Successful Response */ ImportResponse;
export type ImportMembersApiArg = {
  groupId: number;
  importRequest: ImportRequest;
};
export type ResendInvitationApiResponse = unknown;
export type ResendInvitationApiArg = {
  invitationId: number;
};
export type RevokeInvitationApiResponse = unknown;
export type RevokeInvitationApiArg = {
  invitationId: number;
};
export type AcceptInvitationApiResponse = /** status 200 Successful Response */ GroupResponse;
export type AcceptInvitationApiArg = {
  invitationId: number;
};
export type DeclineInvitationApiResponse = unknown;
export type DeclineInvitationApiArg = {
  invitationId: number;
};
export type ListVenuesApiResponse = /** status 200 Successful Response */ VenueList;
export type ListVenuesApiArg = {
  groupId: number;
};
export type CreateVenueApiResponse = /** status 201 Successful Response */ VenueResponse;
export type CreateVenueApiArg = {
  groupId: number;
  venueRequest: VenueRequest;
};
export type UpdateVenueApiResponse = /** status 200 Successful Response */ VenueResponse;
export type UpdateVenueApiArg = {
  venueId: number;
  venueRequest: VenueRequest;
};
export type DeleteVenueApiResponse = unknown;
export type DeleteVenueApiArg = {
  venueId: number;
};
export type ListSeriesApiResponse = /** status 200 Successful Response */ SeriesList;
export type ListSeriesApiArg = {
  groupId: number;
};
export type CreateSeriesApiResponse = /** status 201 Successful Response */ SeriesResponse;
export type CreateSeriesApiArg = {
  groupId: number;
  createSeriesRequest: CreateSeriesRequest;
};
export type GetNewSeriesEditorApiResponse = /** status 200 Successful Response */ NewSeriesEditor;
export type GetNewSeriesEditorApiArg = {
  groupId: number;
};
export type GetSeriesApiResponse = /** status 200 Successful Response */ SeriesDetail;
export type GetSeriesApiArg = {
  seriesId: number;
};
export type UpdateSeriesApiResponse = /** status 200 Successful Response */ SeriesUpdateResponse;
export type UpdateSeriesApiArg = {
  seriesId: number;
  seriesRequest: SeriesRequest;
};
export type GetSeriesEditorApiResponse = /** status 200 Successful Response */ SeriesEditor;
export type GetSeriesEditorApiArg = {
  seriesId: number;
};
export type FinishSeriesApiResponse = /** status 200 Successful Response */ SeriesResponse;
export type FinishSeriesApiArg = {
  seriesId: number;
};
export type GetEventEditorApiResponse = /** status 200 Successful Response */ EventEditor;
export type GetEventEditorApiArg = {
  eventId: number;
};
export type CancelEventApiResponse = unknown;
export type CancelEventApiArg = {
  eventId: number;
  cancelEventRequest: CancelEventRequest;
};
export type GetCourtDraftApiResponse = /** status 200 Successful Response */ CourtDraft;
export type GetCourtDraftApiArg = {
  eventId: number;
};
export type SaveCourtsApiResponse = /** status 200 Successful Response */ CourtDraft;
export type SaveCourtsApiArg = {
  eventId: number;
  saveCourtsRequest: SaveCourtsRequest;
};
export type ProposeCourtsApiResponse = /** status 200 Successful Response */ CourtDraft;
export type ProposeCourtsApiArg = {
  eventId: number;
  version?: number | null;
};
export type PublishCourtsApiResponse = /** status 200 Successful Response */ CourtDraft;
export type PublishCourtsApiArg = {
  eventId: number;
  publishCourtsRequest: PublishCourtsRequest;
};
export type GetPublicLinkApiResponse = /** status 200 Successful Response */ PublicLinkResponse;
export type GetPublicLinkApiArg = {
  seriesId: number;
};
export type EnablePublicLinkApiResponse = /** status 200 Successful Response */ PublicLinkResponse;
export type EnablePublicLinkApiArg = {
  seriesId: number;
};
export type RevokePublicLinkApiResponse = unknown;
export type RevokePublicLinkApiArg = {
  seriesId: number;
};
export type ExportStandingsApiResponse = /** status 200 Successful Response */ CsvFile;
export type ExportStandingsApiArg = {
  seriesId: number;
  decimalSeparator?: '.' | ',';
};
export type ExportResultsApiResponse = /** status 200 Successful Response */ CsvFile;
export type ExportResultsApiArg = {
  seriesId: number;
  decimalSeparator?: '.' | ',';
};
export type CallSubsApiResponse = /** status 200 Successful Response */ EventMessageResponse;
export type CallSubsApiArg = {
  eventId: number;
};
export type RemindMembersApiResponse = /** status 200 Successful Response */ EventMessageResponse;
export type RemindMembersApiArg = {
  eventId: number;
};
export type RegisterDeviceApiResponse = /** status 200 Successful Response */ DeviceResponse;
export type RegisterDeviceApiArg = {
  deviceRequest: DeviceRequest;
};
export type UnregisterDeviceApiResponse = unknown;
export type UnregisterDeviceApiArg = void;
export type ListNotificationsApiResponse = /** status 200 Successful Response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: number | null;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  markNotificationsReadRequest: MarkNotificationsReadRequest;
};
export type GetNotificationSettingsApiResponse =
  /** status 200 Successful Response */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationSettingApiResponse = unknown;
export type UpdateNotificationSettingApiArg = {
  name: NotificationCategory | 'email';
  notificationSettingRequest: NotificationSettingRequest;
};
export type BlockMemberApiResponse = unknown;
export type BlockMemberApiArg = {
  memberId: number;
};
export type ListBlockedUsersApiResponse = /** status 200 Successful Response */ BlockedUserList;
export type ListBlockedUsersApiArg = void;
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: number;
};
export type ReportMessageApiResponse = unknown;
export type ReportMessageApiArg = {
  messageId: number;
  reportRequest: ReportRequest;
};
export type ReportMemberApiResponse = unknown;
export type ReportMemberApiArg = {
  memberId: number;
  reportRequest: ReportRequest;
};
export type ListReportsApiResponse = /** status 200 Successful Response */ ReportList;
export type ListReportsApiArg = {
  groupId: number;
};
export type DismissReportApiResponse = unknown;
export type DismissReportApiArg = {
  reportId: number;
};
export type RemoveReportedMessageApiResponse = unknown;
export type RemoveReportedMessageApiArg = {
  reportId: number;
};
export type RequireSocketUpgradeApiResponse = /** status 200 Successful Response */ unknown;
export type RequireSocketUpgradeApiArg = void;
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type PlayType = 'singles' | 'doubles';
export type EventState = 'scheduled' | 'inviting' | 'assigned' | 'played' | 'cancelled';
export type VenueResponse = {
  id: number;
  name: string;
  addressText: string;
  lat: number | null;
  lng: number | null;
  courtCount: number;
};
export type RsvpAnswer = 'in' | 'out' | 'none';
export type RsvpStatus = {
  answer: RsvpAnswer;
  waitlistPosition: number | null;
  isStandby: boolean;
  courtNumber: number | null;
};
export type CourtPlayer = {
  id: number;
  displayName: string;
  isSub: boolean;
  countsInStandings: boolean;
};
export type ScorePair = {
  a: number;
  b: number;
};
export type MatchOutcome = 'completed' | 'retired' | 'walkover';
export type ResultState = 'pending' | 'approved' | 'rejected';
export type MemberSummary = {
  id: number;
  displayName: string;
};
export type ResultResponse = {
  id: number;
  assignmentId: number;
  sets: ScorePair[];
  tiebreak: ScorePair | null;
  outcome: MatchOutcome;
  state: ResultState;
  submittedBy: MemberSummary;
  rejectReason: string | null;
};
export type PublishedCourt = {
  id: number;
  courtNumber: number;
  sideA: number[];
  sideB: number[];
  players: CourtPlayer[];
  /** The latest result of these players. */
  result: ResultResponse | null;
};
export type NextEvent = {
  id: number;
  groupId: number;
  seriesId: number;
  seriesName: string;
  playType: PlayType;
  weekNumber: number;
  weekCount: number;
  /** Carries the UTC offset of the series' time zone. */
  startsAt: string;
  endsAt: string;
  state: EventState;
  venue: VenueResponse;
  courtCount: number;
  capacity: number;
  cancelReason: string | null;
  /** Cancelled by shortening or finishing its series. */
  isSurplus: boolean;
  myRsvp: RsvpStatus;
  takenSpotCount: number;
  myCourt: PublishedCourt | null;
};
export type EventHeader = {
  id: number;
  groupId: number;
  seriesId: number;
  seriesName: string;
  playType: PlayType;
  weekNumber: number;
  weekCount: number;
  /** Carries the UTC offset of the series' time zone. */
  startsAt: string;
  endsAt: string;
  state: EventState;
};
export type ApprovalTask = {
  event: EventHeader;
  resultCount: number;
};
export type ScoreTask = {
  event: EventHeader;
  assignmentId: number;
  /** Set if the court's latest score was rejected. */
  rejectReason: string | null;
};
export type AnswerTask = {
  seriesId: number;
  seriesName: string;
  eventCount: number;
};
export type HomeTasks = {
  resultsToApprove: ApprovalTask[];
  eventsToAssign: EventHeader[];
  scoresToEnter: ScoreTask[];
  seriesToAnswer: AnswerTask | null;
};
export type HomeStanding = {
  seriesId: number;
  seriesName: string;
  rank: number;
  points: number;
  won: number;
  lost: number;
  courtMovement: number;
  nextCourtNumber: number | null;
};
export type PlayedMatch = {
  event: EventHeader;
  courtNumber: number;
  sideA: MemberSummary[];
  sideB: MemberSummary[];
  result: ResultResponse;
  memberId: number;
  countsInStandings: boolean;
  /** Null unless the match moved the ladder. */
  nextCourtNumber: number | null;
};
export type GroupSetup = {
  hasVenue: boolean;
  hasSeries: boolean;
  /** There is another member or a pending invitation. */
  hasPlayers: boolean;
};
export type HomeResponse = {
  nextEvent: NextEvent | null;
  tasks: HomeTasks;
  standing: HomeStanding | null;
  lastMatch: PlayedMatch | null;
  setup: GroupSetup;
};
export type EventSummary = {
  id: number;
  groupId: number;
  seriesId: number;
  seriesName: string;
  playType: PlayType;
  weekNumber: number;
  weekCount: number;
  /** Carries the UTC offset of the series' time zone. */
  startsAt: string;
  endsAt: string;
  state: EventState;
  venue: VenueResponse;
  courtCount: number;
  capacity: number;
  cancelReason: string | null;
  /** Cancelled by shortening or finishing its series. */
  isSurplus: boolean;
  myRsvp: RsvpStatus;
};
export type EventPage = {
  items: EventSummary[];
  nextCursor: number | null;
};
export type EventPeriod = 'upcoming' | 'past';
export type EventList = {
  items: EventSummary[];
};
export type Attendee = {
  id: number;
  displayName: string;
  isSub: boolean;
  isGuest: boolean;
  rsvp: RsvpStatus;
  isAnsweredByCaptain: boolean;
};
export type EventDetail = {
  id: number;
  groupId: number;
  seriesId: number;
  seriesName: string;
  playType: PlayType;
  weekNumber: number;
  weekCount: number;
  /** Carries the UTC offset of the series' time zone. */
  startsAt: string;
  endsAt: string;
  state: EventState;
  venue: VenueResponse;
  courtCount: number;
  capacity: number;
  cancelReason: string | null;
  /** Cancelled by shortening or finishing its series. */
  isSurplus: boolean;
  myRsvp: RsvpStatus;
  inCount: number;
  outCount: number;
  noAnswerCount: number;
  /** In queue order, then the others by name. */
  attendees: Attendee[];
  courts: PublishedCourt[];
};
export type ChangeEventRequest = {
  date: string;
  startTime: string;
  venueId: number;
  courtCount: number;
};
export type ThreadType = 'group' | 'direct';
export type MessageResponse = {
  id: number;
  threadId: number;
  sequence: number;
  clientId: string;
  sender: MemberSummary;
  text: string;
  sentAt: string;
};
export type ThreadResponse = {
  id: number;
  type: ThreadType;
  /** Null for the group thread. */
  otherMember: MemberSummary | null;
  lastMessage: MessageResponse | null;
  lastSequence: number;
  unreadCount: number;
  isMuted: boolean;
};
export type ThreadList = {
  items: ThreadResponse[];
  blockedMemberIds: number[];
};
export type ContactList = {
  items: MemberSummary[];
};
export type DirectThreadResponse = {
  id: number;
};
export type MessagePage = {
  items: MessageResponse[];
  nextCursor: number | null;
  /** The messages removed after `afterSequence`. */
  removedIds: number[];
  lastSequence: number;
};
export type SendMessageRequest = {
  clientId: string;
  text: string;
};
export type ReadMarkerRequest = {
  sequence: number;
};
export type MuteRequest = {
  isMuted: boolean;
};
export type RsvpRequest = {
  answer: 'in' | 'out';
  /** The time since the tap. */
  ageMs?: number;
};
export type SkippedEvent = {
  eventId: number;
  message: string;
};
export type AdvanceRsvpResponse = {
  appliedEventIds: number[];
  skippedEvents: SkippedEvent[];
};
export type AdvanceRsvpRequest = {
  answer: 'in' | 'out';
  /** The time since the tap. */
  ageMs?: number;
  eventIds: number[];
};
export type Sport = 'tennis' | 'padel';
export type Role = 'captain' | 'player';
export type GroupListItem = {
  id: number;
  name: string;
  sport: Sport;
  description: string;
  inviteCode: string;
  inviteUrl: string;
  myMemberId: number;
  myRole: Role;
  memberCount: number;
  unreadCount: number;
  nextEventStartsAt: string | null;
};
export type ReceivedInvitation = {
  id: number;
  groupName: string;
  sport: Sport;
  inviterName: string;
};
export type RemovalNotice = {
  groupId: number;
  groupName: string;
};
export type GroupList = {
  items: GroupListItem[];
  invitations: ReceivedInvitation[];
  removalNotices: RemovalNotice[];
  unreadNotificationCount: number;
};
export type GroupResponse = {
  id: number;
  name: string;
  sport: Sport;
  description: string;
  inviteCode: string;
  inviteUrl: string;
  myMemberId: number;
  myRole: Role;
};
export type GroupRequest = {
  name: string;
  sport: Sport;
  description?: string;
};
export type JoinGroupRequest = {
  code: string;
};
export type GroupOverview = {
  pendingResultCount: number;
  openReportCount: number;
  activeSeriesCount: number;
  finishedSeriesCount: number;
  regularCount: number;
  subCount: number;
  invitationCount: number;
  venueNames: string[];
};
export type StandingResponse = {
  played: number;
  won: number;
  lost: number;
  setsWon: number;
  setsLost: number;
  gamesWon: number;
  gamesLost: number;
  winPercentage: number | null;
  memberId: number;
  displayName: string;
  rank: number;
  points: number;
  /** Ranks gained at the latest event. */
  movement: number;
  /** Courts gained at the latest event. */
  courtMovement: number;
  nextCourtNumber: number | null;
};
export type StandingsTable = {
  items: StandingResponse[];
};
export type SeriesFormat = 'roundRobin' | 'ladder' | 'progressive';
export type SeriesStatus = 'active' | 'finished';
export type StandingsSeries = {
  id: number;
  name: string;
  format: SeriesFormat;
  status: SeriesStatus;
  /** The last week with an approved result. */
  latestWeekNumber: number | null;
};
export type GroupStandings = {
  items: StandingResponse[];
  /** Every series of the group. Without `seriesId`, `items` belongs to the first. */
  series: StandingsSeries[];
};
export type MemberKind = 'account' | 'email' | 'guest';
export type RecordMember = {
  id: number;
  displayName: string;
  kind: MemberKind;
  role: Role;
  isSub: boolean;
  isActive: boolean;
};
export type TotalsResponse = {
  played: number;
  won: number;
  lost: number;
  setsWon: number;
  setsLost: number;
  gamesWon: number;
  gamesLost: number;
  winPercentage: number | null;
};
export type LadderWeek = {
  weekNumber: number;
  courtNumber: number;
};
export type SeriesRank = {
  groupId: number;
  seriesId: number;
  seriesName: string;
  rank: number;
  /** Ranks gained at the latest event. */
  movement: number;
  /** In date order. Empty for a round robin. */
  ladderWeeks: LadderWeek[];
};
export type PairRecord = {
  id: number;
  displayName: string;
  groupId: number;
  won: number;
  lost: number;
};
export type PlayedMatchPage = {
  items: PlayedMatch[];
  nextCursor: number | null;
};
export type PlayerRecord = {
  member: RecordMember;
  totals: TotalsResponse;
  /** True for a win. The latest match is last. */
  recentForm: boolean[];
  streakLength: number;
  /** This group's active series come first. */
  ranks: SeriesRank[];
  bestPartners: PairRecord[];
  /** The most frequent opponent is first. */
  opponents: PairRecord[];
  matches: PlayedMatchPage;
};
export type MatchResponse = {
  event: EventHeader;
  courtNumber: number;
  sideA: MemberSummary[];
  sideB: MemberSummary[];
  result: ResultResponse;
};
export type PendingResultList = {
  items: MatchResponse[];
};
export type SubmitResultRequest = {
  sets: ScorePair[];
  tiebreak?: ScorePair | null;
  outcome?: MatchOutcome;
  clientId: string;
  assignmentId: number;
  sideA: number[];
  sideB: number[];
};
export type RejectResultRequest = {
  reason: string;
};
export type ScoreRequest = {
  sets: ScorePair[];
  tiebreak?: ScorePair | null;
  outcome?: MatchOutcome;
  clientId: string;
};
export type ApproveResultsResponse = {
  approvedCount: number;
  /** Results that were rejected or replaced. */
  skippedCount: number;
};
export type ApproveResultsRequest = {
  resultIds: number[];
};
export type UpdateSlotRequest = {
  countsInStandings: boolean;
};
export type UserResponse = {
  id: number;
  email: string;
  displayName: string;
  emailVerified: boolean;
};
export type SessionResponse = {
  token: string;
  user: UserResponse;
};
export type SignUpRequest = {
  email: string;
  password: string;
  displayName: string;
};
export type ConfirmEmailRequest = {
  code: string;
};
export type EmailRequest = {
  email: string;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type ResetPasswordRequest = {
  email: string;
  code: string;
  password: string;
};
export type DeleteAccountRequest = {
  eraseMessages?: boolean;
};
export type ProfileRequest = {
  displayName: string;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  newPassword: string;
};
export type GroupToDelete = {
  id: number;
  name: string;
};
export type AccountDeletionPreview = {
  groupsToDelete: GroupToDelete[];
};
export type RosterMember = {
  id: number;
  displayName: string;
  kind: MemberKind;
  role: Role;
  isSub: boolean;
  rankingPoints: number;
  joinedAt: string;
  /** Null unless the caller is a captain. */
  email: string | null;
};
export type SentInvitation = {
  id: number;
  email: string;
  inviteeName: string | null;
  guestId: number | null;
  sentAt: string;
};
export type Roster = {
  items: RosterMember[];
  /** Empty unless the caller is a captain. */
  invitations: SentInvitation[];
};
export type MemberResponse = {
  id: number;
  displayName: string;
  kind: MemberKind;
  role: Role;
  isSub: boolean;
  rankingPoints: number;
  joinedAt: string;
};
export type UpdateMemberRequest = {
  displayName?: string;
  role?: Role;
  isSub?: boolean;
  rankingPoints?: number;
};
export type InviteGuestRequest = {
  email: string;
};
export type MergeGuestRequest = {
  /** The member who takes over the guest's history. */
  memberId: number;
};
export type ImportStatus = 'invite' | 'guest' | 'alreadyMember' | 'alreadyInvited' | 'unreadable';
export type ImportPreviewItem = {
  /** For an unreadable row, an excerpt of its text. */
  displayName: string | null;
  email: string | null;
  status: ImportStatus;
  /** Explains the status to the captain. */
  note: string | null;
};
export type ImportPreview = {
  items: ImportPreviewItem[];
};
export type BodyPreviewImport = {
  file?: string | null;
  text?: string;
};
export type ImportResponse = {
  invitedCount: number;
  guestCount: number;
};
export type ImportedPlayer = {
  displayName?: string | null;
  email?: string | null;
};
export type ImportRequest = {
  items: ImportedPlayer[];
};
export type VenueList = {
  items: VenueResponse[];
};
export type VenueRequest = {
  name: string;
  addressText: string;
  lat?: number | null;
  lng?: number | null;
  courtCount: number;
};
export type AssignRule = 'ranking' | 'rotation' | 'manual';
export type WaitlistPolicy = 'earliestAnswer' | 'mostByesFirst';
export type NextSeriesEvent = {
  weekNumber: number;
  /** Carries the UTC offset of the series' time zone. */
  startsAt: string;
};
export type SeriesListItem = {
  id: number;
  groupId: number;
  name: string;
  format: SeriesFormat;
  playType: PlayType;
  weeks: number;
  status: SeriesStatus;
  venueId: number;
  firstDate: string;
  weekday: number;
  startTime: string;
  timeZone: string;
  durationMinutes: number;
  courts: number;
  assignRule: AssignRule;
  waitlistPolicy: WaitlistPolicy;
  inviteHoursBefore: number;
  reminderHoursBefore: number;
  lastCallHoursBefore: number;
  pointsWin: number;
  pointsLoss: number;
  venueName: string;
  nextEvent: NextSeriesEvent | null;
};
export type SeriesList = {
  items: SeriesListItem[];
};
export type SeriesResponse = {
  id: number;
  groupId: number;
  name: string;
  format: SeriesFormat;
  playType: PlayType;
  weeks: number;
  status: SeriesStatus;
  venueId: number;
  firstDate: string;
  weekday: number;
  startTime: string;
  timeZone: string;
  durationMinutes: number;
  courts: number;
  assignRule: AssignRule;
  waitlistPolicy: WaitlistPolicy;
  inviteHoursBefore: number;
  reminderHoursBefore: number;
  lastCallHoursBefore: number;
  pointsWin: number;
  pointsLoss: number;
};
export type CreateSeriesRequest = {
  name: string;
  format: SeriesFormat;
  playType: PlayType;
  venueId: number;
  firstDate: string;
  /** The weekday of firstDate; 0 is Sunday. */
  weekday: number;
  startTime: string;
  durationMinutes?: number;
  weeks: number;
  courts: number;
  assignRule: AssignRule;
  waitlistPolicy?: WaitlistPolicy;
  inviteHoursBefore?: number;
  reminderHoursBefore?: number;
  lastCallHoursBefore?: number;
  pointsWin?: number;
  pointsLoss?: number;
  timeZone: string;
  /** A finished series whose final standings seed the first courts. */
  seedSeriesId?: number | null;
};
export type NewSeriesEditor = {
  venues: VenueResponse[];
  lastFinishedSeries: SeriesResponse | null;
};
export type SeriesDetail = {
  id: number;
  groupId: number;
  name: string;
  format: SeriesFormat;
  playType: PlayType;
  weeks: number;
  status: SeriesStatus;
  venueId: number;
  firstDate: string;
  weekday: number;
  startTime: string;
  timeZone: string;
  durationMinutes: number;
  courts: number;
  assignRule: AssignRule;
  waitlistPolicy: WaitlistPolicy;
  inviteHoursBefore: number;
  reminderHoursBefore: number;
  lastCallHoursBefore: number;
  pointsWin: number;
  pointsLoss: number;
  /** When true, playType cannot change. */
  hasPublishedCourts: boolean;
};
export type SeriesUpdateResponse = {
  id: number;
  groupId: number;
  name: string;
  format: SeriesFormat;
  playType: PlayType;
  weeks: number;
  status: SeriesStatus;
  venueId: number;
  firstDate: string;
  weekday: number;
  startTime: string;
  timeZone: string;
  durationMinutes: number;
  courts: number;
  assignRule: AssignRule;
  waitlistPolicy: WaitlistPolicy;
  inviteHoursBefore: number;
  reminderHoursBefore: number;
  lastCallHoursBefore: number;
  pointsWin: number;
  pointsLoss: number;
  /** Events updated, added, restored or cancelled. */
  changedEventCount: number;
  /** The other events that are not cancelled. */
  unchangedEventCount: number;
};
export type SeriesRequest = {
  name: string;
  format: SeriesFormat;
  playType: PlayType;
  venueId: number;
  firstDate: string;
  /** The weekday of firstDate; 0 is Sunday. */
  weekday: number;
  startTime: string;
  durationMinutes?: number;
  weeks: number;
  courts: number;
  assignRule: AssignRule;
  waitlistPolicy?: WaitlistPolicy;
  inviteHoursBefore?: number;
  reminderHoursBefore?: number;
  lastCallHoursBefore?: number;
  pointsWin?: number;
  pointsLoss?: number;
};
export type SeriesEditor = {
  series: SeriesDetail;
  venues: VenueResponse[];
};
export type EditableEvent = {
  id: number;
  groupId: number;
  seriesId: number;
  seriesName: string;
  playType: PlayType;
  weekNumber: number;
  weekCount: number;
  /** Carries the UTC offset of the series' time zone. */
  startsAt: string;
  endsAt: string;
  state: EventState;
  venue: VenueResponse;
  courtCount: number;
  /** When true, the date and the time cannot change. */
  hasResult: boolean;
  playingCount: number;
  waitlistedCount: number;
};
export type EventEditor = {
  event: EditableEvent;
  venues: VenueResponse[];
};
export type CancelEventRequest = {
  reason?: string;
};
export type DraftCourt = {
  /** Null until a draft of the event is saved. */
  id: number | null;
  courtNumber: number;
  sideA: number[];
  sideB: number[];
  /** The court has a pending or approved result. */
  isLocked: boolean;
};
export type DraftPlayer = {
  id: number;
  displayName: string;
  isSub: boolean;
  isIn: boolean;
  waitlistPosition: number | null;
  earnedCourtNumber: number | null;
  /** In a ladder, the court at the latest event with an approved result. */
  previousCourtNumber: number | null;
};
export type CourtDraft = {
  event: EventHeader;
  version: number;
  assignRule: AssignRule;
  /** From the start, any member can be on a court and open slots stay open. */
  hasStarted: boolean;
  courts: DraftCourt[];
  publishedCourts: DraftCourt[] | null;
  /** Everyone who is or can be on a court. */
  players: DraftPlayer[];
  /** The partners of the previous event; in singles, the opponents. */
  previousPairs: number[][];
};
export type CourtRequest = {
  courtNumber: number;
  sideA: number[];
  sideB: number[];
};
export type SaveCourtsRequest = {
  version: number;
  courts: CourtRequest[];
};
export type PublishCourtsRequest = {
  version: number;
};
export type PublicLinkResponse = {
  seriesName: string;
  /** Null while the series has no public page. */
  url: string | null;
};
export type CsvFile = {
  fileName: string;
  /** Starts with a byte order mark. Save it as UTF-8. */
  content: string;
};
export type EventMessageResponse = {
  recipientCount: number;
};
export type DeviceResponse = {
  /** False if the server cannot push to the device. */
  isPushAvailable: boolean;
};
export type PushPlatform = 'ios' | 'android';
export type DeviceRequest = {
  platform: PushPlatform;
  token: string;
};
export type NotificationKind =
  | 'emailCode'
  | 'groupInvitation'
  | 'eventInvite'
  | 'eventReminder'
  | 'lastCall'
  | 'eventChanged'
  | 'eventCancelled'
  | 'seriesChanged'
  | 'seriesShortened'
  | 'courtsPublished'
  | 'spotGiven'
  | 'spotLost'
  | 'playerDroppedOut'
  | 'resultSubmitted'
  | 'resultApproved'
  | 'resultRejected'
  | 'resultCorrected'
  | 'chatMessage'
  | 'reportOpened';
export type NotificationTarget = {
  kind: NotificationKind;
  groupId: number;
  eventId?: number | null;
  threadId?: number | null;
};
export type NotificationEvent = {
  seriesName: string;
  /** Carries the UTC offset of the series' time zone. */
  startsAt: string;
};
export type NotificationResponse = {
  id: number;
  target: NotificationTarget;
  title: string;
  body: string;
  event: NotificationEvent | null;
  createdAt: string;
  isRead: boolean;
};
export type NotificationPage = {
  items: NotificationResponse[];
  nextCursor: number | null;
};
export type MarkNotificationsReadRequest = {
  /** The newest notification that the user has seen. */
  lastId: number;
};
export type NotificationCategory =
  | 'invitations'
  | 'reminders'
  | 'lastCalls'
  | 'scheduleChanges'
  | 'courts'
  | 'results'
  | 'chat'
  | 'captainTasks';
export type NotificationSettings = {
  disabledNames: (NotificationCategory | 'email')[];
};
export type NotificationSettingRequest = {
  isEnabled: boolean;
};
export type BlockedUser = {
  id: number;
  displayName: string;
};
export type BlockedUserList = {
  items: BlockedUser[];
};
export type ReportRequest = {
  reason: string;
};
export type ReportState = 'open' | 'dismissed' | 'actioned';
export type ReportedMessage = {
  /** Empty once the sender has erased it. */
  text: string;
  threadType: ThreadType;
};
export type ReportResponse = {
  id: number;
  state: ReportState;
  reason: string;
  createdAt: string;
  reportedMember: MemberSummary;
  /** Null for the reported captain. */
  reporter: MemberSummary | null;
  /** Null in a report of a member. */
  message: ReportedMessage | null;
  canDecide: boolean;
};
export type ReportList = {
  items: ReportResponse[];
};
export type AuthFrame = {
  type: 'auth';
  token: string;
};
export type SendMessageFrame = {
  clientId: string;
  text: string;
  type: 'message:send';
  threadId: number;
};
export type ReportMessageFrame = {
  reason: string;
  type: 'message:report';
  clientId: string;
  messageId: number;
};
export type ReadyFrame = {
  type: 'ready';
};
export type AckFrame = {
  type: 'ack';
  clientId: string;
  message: MessageResponse | null;
};
export type ErrorFrame = {
  type: 'error';
  clientId: string | null;
  status: number;
  code: string;
  message: string;
};
export type NewMessageFrame = {
  type: 'message:new';
  groupId: number;
  message: MessageResponse;
};
export type MessagesRemovedFrame = {
  type: 'message:removed';
  groupId: number;
  threadId: number;
  sequence: number;
  messageIds: number[];
};
export type GroupChangedFrame = {
  type: 'group:changed';
  groupId: number;
};
export type SocketProtocol = {
  clientFrame: AuthFrame | SendMessageFrame | ReportMessageFrame;
  serverFrame:
    ReadyFrame | AckFrame | ErrorFrame | NewMessageFrame | MessagesRemovedFrame | GroupChangedFrame;
};
export const {
  useCheckLivenessQuery,
  useCheckReadinessQuery,
  useGetHomeQuery,
  useListGroupEventsQuery,
  useListSeriesEventsQuery,
  useGetEventQuery,
  useChangeEventMutation,
  useListThreadsQuery,
  useListContactsQuery,
  useOpenDirectThreadMutation,
  useListMessagesMutation,
  useSendMessageMutation,
  useMarkThreadReadMutation,
  useSetThreadMutedMutation,
  useAnswerEventMutation,
  useAnswerForMemberMutation,
  useAnswerInAdvanceMutation,
  useListGroupsQuery,
  useCreateGroupMutation,
  useJoinGroupMutation,
  useUpdateGroupMutation,
  useGetGroupOverviewQuery,
  useRegenerateInviteCodeMutation,
  useDismissRemovalNoticeMutation,
  useGetStandingsQuery,
  useGetGroupStandingsQuery,
  useGetRecordQuery,
  useListMemberMatchesQuery,
  useListPendingResultsQuery,
  useSubmitResultMutation,
  useApproveResultMutation,
  useRejectResultMutation,
  useCorrectResultMutation,
  useApproveResultsMutation,
  useUpdateSubSlotMutation,
  useSignUpMutation,
  useConfirmEmailMutation,
  useResendConfirmationMutation,
  useCorrectEmailMutation,
  useSignInMutation,
  useSignOutMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useGetProfileQuery,
  useDeleteAccountMutation,
  useUpdateProfileMutation,
  useChangePasswordMutation,
  usePreviewAccountDeletionQuery,
  useListMembersQuery,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useInviteGuestMutation,
  useMergeGuestMutation,
  usePreviewImportMutation,
  useImportMembersMutation,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useListVenuesQuery,
  useCreateVenueMutation,
  useUpdateVenueMutation,
  useDeleteVenueMutation,
  useListSeriesQuery,
  useCreateSeriesMutation,
  useGetNewSeriesEditorQuery,
  useGetSeriesQuery,
  useUpdateSeriesMutation,
  useGetSeriesEditorQuery,
  useFinishSeriesMutation,
  useGetEventEditorQuery,
  useCancelEventMutation,
  useGetCourtDraftQuery,
  useSaveCourtsMutation,
  useProposeCourtsMutation,
  usePublishCourtsMutation,
  useGetPublicLinkQuery,
  useEnablePublicLinkMutation,
  useRevokePublicLinkMutation,
  useExportStandingsQuery,
  useExportResultsQuery,
  useCallSubsMutation,
  useRemindMembersMutation,
  useRegisterDeviceMutation,
  useUnregisterDeviceMutation,
  useListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingMutation,
  useBlockMemberMutation,
  useListBlockedUsersQuery,
  useUnblockUserMutation,
  useReportMessageMutation,
  useReportMemberMutation,
  useListReportsQuery,
  useDismissReportMutation,
  useRemoveReportedMessageMutation,
  useRequireSocketUpgradeQuery,
} = injectedRtkApi;

export const constraints = {
  AdvanceRsvpRequest: {
    ageMs: { maximum: 315360000000, minimum: 0, default: 0 },
    eventIds: { maxItems: 104 },
  },
  CancelEventRequest: { reason: { maxLength: 200, default: '' } },
  ChangeEventRequest: {
    venueId: { maximum: 9007199254740991, minimum: 1 },
    courtCount: { maximum: 40, minimum: 1 },
  },
  ChangePasswordRequest: {
    currentPassword: { maxLength: 128, minLength: 1 },
    newPassword: { maxLength: 128, minLength: 8 },
  },
  ConfirmEmailRequest: { code: { maxLength: 6, minLength: 6 } },
  CourtRequest: {
    courtNumber: { maximum: 40, minimum: 1 },
    sideA: { maxItems: 2 },
    sideB: { maxItems: 2 },
  },
  CreateSeriesRequest: {
    name: { maxLength: 60, minLength: 1 },
    venueId: { maximum: 9007199254740991, minimum: 1 },
    weekday: { maximum: 6, minimum: 0 },
    durationMinutes: { maximum: 720, minimum: 15, default: 90 },
    weeks: { maximum: 52, minimum: 1 },
    courts: { maximum: 40, minimum: 1 },
    waitlistPolicy: { default: 'earliestAnswer' },
    inviteHoursBefore: { maximum: 720, minimum: 1, default: 120 },
    reminderHoursBefore: { maximum: 720, minimum: 1, default: 48 },
    lastCallHoursBefore: { maximum: 720, minimum: 1, default: 24 },
    pointsWin: { maximum: 100, minimum: 0, default: 2 },
    pointsLoss: { maximum: 100, minimum: 0, default: 0 },
  },
  DeleteAccountRequest: { eraseMessages: { default: false } },
  DeviceRequest: { token: { maxLength: 512 } },
  EmailRequest: { email: { maxLength: 254 } },
  GroupRequest: {
    name: { maxLength: 60, minLength: 1 },
    description: { maxLength: 500, default: '' },
  },
  ImportRequest: { items: { maxItems: 500 } },
  InviteGuestRequest: { email: { maxLength: 254 } },
  JoinGroupRequest: { code: { maxLength: 20, minLength: 1 } },
  MarkNotificationsReadRequest: { lastId: { maximum: 9007199254740991, minimum: 1 } },
  MergeGuestRequest: { memberId: { maximum: 9007199254740991, minimum: 1 } },
  ProfileRequest: { displayName: { maxLength: 40, minLength: 1 } },
  ReadMarkerRequest: { sequence: { maximum: 2147483647, minimum: 0 } },
  RejectResultRequest: { reason: { maxLength: 200, minLength: 1 } },
  ReportRequest: { reason: { maxLength: 200, minLength: 1 } },
  ResetPasswordRequest: {
    email: { maxLength: 254 },
    code: { maxLength: 6, minLength: 6 },
    password: { maxLength: 128, minLength: 8 },
  },
  RsvpRequest: { ageMs: { maximum: 315360000000, minimum: 0, default: 0 } },
  SaveCourtsRequest: { courts: { maxItems: 40 } },
  ScoreRequest: { outcome: { default: 'completed' }, clientId: { maxLength: 64, minLength: 1 } },
  SendMessageRequest: {
    clientId: { maxLength: 64, minLength: 1 },
    text: { maxLength: 2000, minLength: 1 },
  },
  SeriesRequest: {
    name: { maxLength: 60, minLength: 1 },
    venueId: { maximum: 9007199254740991, minimum: 1 },
    weekday: { maximum: 6, minimum: 0 },
    durationMinutes: { maximum: 720, minimum: 15, default: 90 },
    weeks: { maximum: 52, minimum: 1 },
    courts: { maximum: 40, minimum: 1 },
    waitlistPolicy: { default: 'earliestAnswer' },
    inviteHoursBefore: { maximum: 720, minimum: 1, default: 120 },
    reminderHoursBefore: { maximum: 720, minimum: 1, default: 48 },
    lastCallHoursBefore: { maximum: 720, minimum: 1, default: 24 },
    pointsWin: { maximum: 100, minimum: 0, default: 2 },
    pointsLoss: { maximum: 100, minimum: 0, default: 0 },
  },
  SignInRequest: { email: { maxLength: 254 }, password: { maxLength: 128, minLength: 1 } },
  SignUpRequest: {
    email: { maxLength: 254 },
    password: { maxLength: 128, minLength: 8 },
    displayName: { maxLength: 40, minLength: 1 },
  },
  SubmitResultRequest: {
    outcome: { default: 'completed' },
    clientId: { maxLength: 64, minLength: 1 },
    assignmentId: { maximum: 9007199254740991, minimum: 1 },
    sideA: { maxItems: 2 },
    sideB: { maxItems: 2 },
  },
  UpdateMemberRequest: {
    displayName: { maxLength: 40, minLength: 1 },
    rankingPoints: { maximum: 99999, minimum: 0 },
  },
  VenueRequest: {
    name: { maxLength: 60, minLength: 1 },
    addressText: { maxLength: 200, minLength: 1 },
    courtCount: { maximum: 40, minimum: 1 },
  },
} as const;

// @ts-nocheck
// Generated from server/openapi.json by `npm run generate:api`.

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import { client } from './client.gen';
import type { AddFlatsData, AddFlatsErrors, AddFlatsResponses, ArchiveVendorData, ArchiveVendorErrors, ArchiveVendorResponses, CancelLevyData, CancelLevyErrors, CancelLevyResponses, CancelScheduledRatesData, CancelScheduledRatesErrors, CancelScheduledRatesResponses, CollectPaymentsData, CollectPaymentsErrors, CollectPaymentsResponses, CompareFlatRowsData, CompareFlatRowsErrors, CompareFlatRowsResponses, ConfirmBankTransactionsData, ConfirmBankTransactionsErrors, ConfirmBankTransactionsResponses, ConfirmClaimsData, ConfirmClaimsErrors, ConfirmClaimsResponses, CorrectReadingData, CorrectReadingErrors, CorrectReadingResponses, CountRequestsData, CountRequestsErrors, CountRequestsResponses, CountUnreadNotificationsData, CountUnreadNotificationsErrors, CountUnreadNotificationsResponses, CreateBlockData, CreateBlockErrors, CreateBlockResponses, CreateBuildingData, CreateBuildingErrors, CreateBuildingResponses, CreateContractData, CreateContractErrors, CreateContractResponses, CreateExpenseData, CreateExpenseErrors, CreateExpenseResponses, CreateExpensesInBulkData, CreateExpensesInBulkErrors, CreateExpensesInBulkResponses, CreateHandoverData, CreateHandoverErrors, CreateHandoverResponses, CreateIncomeEntryData, CreateIncomeEntryErrors, CreateIncomeEntryResponses, CreateJoinCodeData, CreateJoinCodeErrors, CreateJoinCodeResponses, CreateLevyData, CreateLevyErrors, CreateLevyResponses, CreateRequestData, CreateRequestErrors, CreateRequestResponses, CreateSplitData, CreateSplitErrors, CreateSplitResponses, CreateVendorData, CreateVendorErrors, CreateVendorResponses, DeleteAccountData, DeleteAccountErrors, DeleteAccountResponses, DeleteAnnouncementData, DeleteAnnouncementErrors, DeleteAnnouncementResponses, DeleteContractData, DeleteContractErrors, DeleteContractResponses, DeleteExpenseData, DeleteExpenseErrors, DeleteExpenseResponses, DeleteIncomeEntryData, DeleteIncomeEntryErrors, DeleteIncomeEntryResponses, DeletePaymentData, DeletePaymentErrors, DeletePaymentResponses, DeleteSplitData, DeleteSplitErrors, DeleteSplitResponses, DownloadFileData, DownloadFileErrors, DownloadFileResponses, DownloadFlatStatementData, DownloadFlatStatementErrors, DownloadFlatStatementResponses, DownloadMonthlyReportData, DownloadMonthlyReportErrors, DownloadMonthlyReportResponses, DownloadReceiptData, DownloadReceiptErrors, DownloadReceiptResponses, DownloadWorkbookData, DownloadWorkbookErrors, DownloadWorkbookResponses, DownloadYearlyReportData, DownloadYearlyReportErrors, DownloadYearlyReportResponses, GetAdminHomeData, GetAdminHomeErrors, GetAdminHomeResponses, GetAnnouncementData, GetAnnouncementErrors, GetAnnouncementResponses, GetCaretakerSnapshotData, GetCaretakerSnapshotErrors, GetCaretakerSnapshotResponses, GetContractData, GetContractErrors, GetContractResponses, GetExpenseData, GetExpenseErrors, GetExpenseResponses, GetExpenseSummaryData, GetExpenseSummaryErrors, GetExpenseSummaryResponses, GetFileMetadataData, GetFileMetadataErrors, GetFileMetadataResponses, GetFinancesData, GetFinancesErrors, GetFinancesResponses, GetFlatBalanceData, GetFlatBalanceErrors, GetFlatBalanceResponses, GetFlatData, GetFlatErrors, GetFlatResponses, GetHandoverSummaryData, GetHandoverSummaryErrors, GetHandoverSummaryResponses, GetHealthData, GetHealthErrors, GetHealthResponses, GetHouseholdData, GetHouseholdErrors, GetHouseholdResponses, GetIncomeEntryData, GetIncomeEntryErrors, GetIncomeEntryResponses, GetLatestAnnouncementData, GetLatestAnnouncementErrors, GetLatestAnnouncementResponses, GetLevyData, GetLevyErrors, GetLevyResponses, GetMonthlyReportSummaryData, GetMonthlyReportSummaryErrors, GetMonthlyReportSummaryResponses, GetPaymentData, GetPaymentErrors, GetPaymentResponses, GetProfileData, GetProfileErrors, GetProfileResponses, GetRequestData, GetRequestErrors, GetRequestResponses, GetResidentHomeData, GetResidentHomeErrors, GetResidentHomeResponses, GetSettingsData, GetSettingsErrors, GetSettingsResponses, GetSplitData, GetSplitErrors, GetSplitResponses, GetSplitTotalsData, GetSplitTotalsErrors, GetSplitTotalsResponses, GetVendorData, GetVendorErrors, GetVendorResponses, GetWaterBillData, GetWaterBillErrors, GetWaterBillResponses, GetWaterMonthData, GetWaterMonthErrors, GetWaterMonthResponses, GetYearlyFinancesData, GetYearlyFinancesErrors, GetYearlyFinancesResponses, GetYearlyReportSummaryData, GetYearlyReportSummaryErrors, GetYearlyReportSummaryResponses, GrantAdminRoleData, GrantAdminRoleErrors, GrantAdminRoleResponses, ImportFlatsData, ImportFlatsErrors, ImportFlatsResponses, JoinBuildingData, JoinBuildingErrors, JoinBuildingResponses, JoinOwnFlatData, JoinOwnFlatErrors, JoinOwnFlatResponses, LeaveBuildingData, LeaveBuildingErrors, LeaveBuildingResponses, ListAnnouncementsData, ListAnnouncementsErrors, ListAnnouncementsResponses, ListAuditActorsData, ListAuditActorsErrors, ListAuditActorsResponses, ListAuditEntriesData, ListAuditEntriesErrors, ListAuditEntriesResponses, ListAuditGroupsData, ListAuditGroupsErrors, ListAuditGroupsResponses, ListBlocksData, ListBlocksErrors, ListBlocksResponses, ListBuildingsData, ListBuildingsErrors, ListBuildingsResponses, ListClaimsData, ListClaimsErrors, ListClaimsResponses, ListCollectionsData, ListCollectionsErrors, ListCollectionsResponses, ListContactsData, ListContactsErrors, ListContactsResponses, ListContractsData, ListContractsErrors, ListContractsResponses, ListDuesData, ListDuesErrors, ListDuesResponses, ListExpensesData, ListExpensesErrors, ListExpensesResponses, ListFlatRatesData, ListFlatRatesErrors, ListFlatRatesResponses, ListFlatsData, ListFlatsErrors, ListFlatsResponses, ListFlatWaterSharesData, ListFlatWaterSharesErrors, ListFlatWaterSharesResponses, ListHandoversData, ListHandoversErrors, ListHandoversResponses, ListHouseholdsData, ListHouseholdsErrors, ListHouseholdsResponses, ListIncomeEntriesData, ListIncomeEntriesErrors, ListIncomeEntriesResponses, ListJobDaysData, ListJobDaysErrors, ListJobDaysResponses, ListJobTicksData, ListJobTicksErrors, ListJobTicksResponses, ListLeviesData, ListLeviesErrors, ListLeviesResponses, ListMembersData, ListMembersErrors, ListMembersResponses, ListNotificationsData, ListNotificationsErrors, ListNotificationsResponses, ListOpeningBalancesData, ListOpeningBalancesErrors, ListOpeningBalancesResponses, ListOverdueFlatsData, ListOverdueFlatsErrors, ListOverdueFlatsResponses, ListOwnTenantsData, ListOwnTenantsErrors, ListOwnTenantsResponses, ListOwnVisitorsData, ListOwnVisitorsErrors, ListOwnVisitorsResponses, ListPaymentsData, ListPaymentsErrors, ListPaymentsResponses, ListPendingClaimsData, ListPendingClaimsErrors, ListPendingClaimsResponses, ListRepeatCandidatesData, ListRepeatCandidatesErrors, ListRepeatCandidatesResponses, ListRequestsData, ListRequestsErrors, ListRequestsResponses, ListSplitParticipantsData, ListSplitParticipantsErrors, ListSplitParticipantsResponses, ListSplitsData, ListSplitsErrors, ListSplitsResponses, ListStatementEntriesData, ListStatementEntriesErrors, ListStatementEntriesResponses, ListVendorsData, ListVendorsErrors, ListVendorsResponses, ListVisitorsData, ListVisitorsErrors, ListVisitorsResponses, ListWaterBillsData, ListWaterBillsErrors, ListWaterBillsResponses, MarkAnnouncementReadData, MarkAnnouncementReadErrors, MarkAnnouncementReadResponses, MarkNotificationsReadData, MarkNotificationsReadErrors, MarkNotificationsReadResponses, PollNotificationsData, PollNotificationsErrors, PollNotificationsResponses, PostWaterBillData, PostWaterBillErrors, PostWaterBillResponses, PreviewBankStatementData, PreviewBankStatementErrors, PreviewBankStatementResponses, PreviewEqualSharesData, PreviewEqualSharesErrors, PreviewEqualSharesResponses, PreviewFlatFileData, PreviewFlatFileErrors, PreviewFlatFileResponses, PreviewFlatTextData, PreviewFlatTextErrors, PreviewFlatTextResponses, PreviewPaymentData, PreviewPaymentErrors, PreviewPaymentResponses, PreviewRepricingData, PreviewRepricingErrors, PreviewRepricingResponses, PreviewScheduleData, PreviewScheduleErrors, PreviewScheduleResponses, PreviewWaterBillData, PreviewWaterBillErrors, PreviewWaterBillResponses, PublishAnnouncementData, PublishAnnouncementErrors, PublishAnnouncementResponses, RecordPaymentData, RecordPaymentErrors, RecordPaymentResponses, RefreshSessionData, RefreshSessionErrors, RefreshSessionResponses, RegisterDeviceData, RegisterDeviceErrors, RegisterDeviceResponses, RejectClaimsData, RejectClaimsErrors, RejectClaimsResponses, RemoveBlockData, RemoveBlockErrors, RemoveBlockResponses, RemoveFlatData, RemoveFlatErrors, RemoveFlatResidentData, RemoveFlatResidentErrors, RemoveFlatResidentResponses, RemoveFlatResponses, RemoveMemberData, RemoveMemberErrors, RemoveMemberResponses, RenameBlockData, RenameBlockErrors, RenameBlockResponses, RequestSmsCodeData, RequestSmsCodeErrors, RequestSmsCodeResponses, RestoreFlatData, RestoreFlatErrors, RestoreFlatResponses, ReverseWaterBillData, ReverseWaterBillErrors, ReverseWaterBillResponses, RevokeAdminRoleData, RevokeAdminRoleErrors, RevokeAdminRoleResponses, RevokeJoinCodeData, RevokeJoinCodeErrors, RevokeJoinCodeResponses, RevokeSessionData, RevokeSessionErrors, RevokeSessionResponses, SaveReadingsData, SaveReadingsErrors, SaveReadingsResponses, SendRemindersData, SendRemindersErrors, SendRemindersResponses, SetAnnouncementPinnedData, SetAnnouncementPinnedErrors, SetAnnouncementPinnedResponses, SetFlatRatesData, SetFlatRatesErrors, SetFlatRatesResponses, SetOpeningBalancesData, SetOpeningBalancesErrors, SetOpeningBalancesResponses, SetShareSettledData, SetShareSettledErrors, SetShareSettledResponses, SubmitClaimData, SubmitClaimErrors, SubmitClaimResponses, SyncCaretakerItemsData, SyncCaretakerItemsErrors, SyncCaretakerItemsResponses, UpdateAnnouncementData, UpdateAnnouncementErrors, UpdateAnnouncementResponses, UpdateContractData, UpdateContractErrors, UpdateContractResponses, UpdateDueData, UpdateDueErrors, UpdateDueResponses, UpdateExpenseData, UpdateExpenseErrors, UpdateExpenseResponses, UpdateFlatData, UpdateFlatErrors, UpdateFlatResponses, UpdateIncomeEntryData, UpdateIncomeEntryErrors, UpdateIncomeEntryResponses, UpdatePaymentData, UpdatePaymentErrors, UpdatePaymentResponses, UpdateProfileData, UpdateProfileErrors, UpdateProfileResponses, UpdateRequestData, UpdateRequestErrors, UpdateRequestResponses, UpdateSettingsData, UpdateSettingsErrors, UpdateSettingsResponses, UpdateSplitData, UpdateSplitErrors, UpdateSplitResponses, UpdateVendorData, UpdateVendorErrors, UpdateVendorResponses, UpdateWaterSettingsData, UpdateWaterSettingsErrors, UpdateWaterSettingsResponses, UploadFileData, UploadFileErrors, UploadFileResponses, ValidateFlatRowsData, ValidateFlatRowsErrors, ValidateFlatRowsResponses, VerifySmsCodeData, VerifySmsCodeErrors, VerifySmsCodeResponses, WithdrawClaimData, WithdrawClaimErrors, WithdrawClaimResponses } from './types.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

class HeyApiClient {
    protected client: Client;
    
    constructor(args?: {
        client?: Client;
    }) {
        this.client = args?.client ?? client;
    }
}

class HeyApiRegistry<T> {
    private readonly defaultKey = 'default';
    
    private readonly instances: Map<string, T> = new Map();
    
    get(key?: string): T {
        const instance = this.instances.get(key ?? this.defaultKey);
        if (!instance) {
            throw new Error(`No SDK client found. Create one with "new NilayamApi()" to fix this error.`);
        }
        return instance;
    }
    
    set(value: T, key?: string): void {
        this.instances.set(key ?? this.defaultKey, value);
    }
}

export class NilayamApi extends HeyApiClient {
    public static readonly __registry = new HeyApiRegistry<NilayamApi>();
    
    constructor(args?: {
        client?: Client;
        key?: string;
    }) {
        super(args);
        NilayamApi.__registry.set(this, args?.key);
    }
    
    public revokeAdminRole<ThrowOnError extends boolean = true>(options: Options<RevokeAdminRoleData, ThrowOnError>) {
        return (options.client ?? this.client).delete<RevokeAdminRoleResponses, RevokeAdminRoleErrors, ThrowOnError>({ url: '/admins/{userId}', ...options });
    }
    
    public grantAdminRole<ThrowOnError extends boolean = true>(options: Options<GrantAdminRoleData, ThrowOnError>) {
        return (options.client ?? this.client).put<GrantAdminRoleResponses, GrantAdminRoleErrors, ThrowOnError>({ url: '/admins/{userId}', ...options });
    }
    
    public listAnnouncements<ThrowOnError extends boolean = true>(options: Options<ListAnnouncementsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListAnnouncementsResponses, ListAnnouncementsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/announcements',
            ...options
        });
    }
    
    public publishAnnouncement<ThrowOnError extends boolean = true>(options: Options<PublishAnnouncementData, ThrowOnError>) {
        return (options.client ?? this.client).post<PublishAnnouncementResponses, PublishAnnouncementErrors, ThrowOnError>({
            responseType: 'json',
            url: '/announcements',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public getLatestAnnouncement<ThrowOnError extends boolean = true>(options: Options<GetLatestAnnouncementData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetLatestAnnouncementResponses, GetLatestAnnouncementErrors, ThrowOnError>({
            responseType: 'json',
            url: '/announcements/latest',
            ...options
        });
    }
    
    public deleteAnnouncement<ThrowOnError extends boolean = true>(options: Options<DeleteAnnouncementData, ThrowOnError>) {
        return (options.client ?? this.client).delete<DeleteAnnouncementResponses, DeleteAnnouncementErrors, ThrowOnError>({ url: '/announcements/{id}', ...options });
    }
    
    public getAnnouncement<ThrowOnError extends boolean = true>(options: Options<GetAnnouncementData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetAnnouncementResponses, GetAnnouncementErrors, ThrowOnError>({
            responseType: 'json',
            url: '/announcements/{id}',
            ...options
        });
    }
    
    public updateAnnouncement<ThrowOnError extends boolean = true>(options: Options<UpdateAnnouncementData, ThrowOnError>) {
        return (options.client ?? this.client).patch<UpdateAnnouncementResponses, UpdateAnnouncementErrors, ThrowOnError>({
            responseType: 'json',
            url: '/announcements/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public markAnnouncementRead<ThrowOnError extends boolean = true>(options: Options<MarkAnnouncementReadData, ThrowOnError>) {
        return (options.client ?? this.client).post<MarkAnnouncementReadResponses, MarkAnnouncementReadErrors, ThrowOnError>({ url: '/announcements/{id}/read', ...options });
    }
    
    public setAnnouncementPinned<ThrowOnError extends boolean = true>(options: Options<SetAnnouncementPinnedData, ThrowOnError>) {
        return (options.client ?? this.client).put<SetAnnouncementPinnedResponses, SetAnnouncementPinnedErrors, ThrowOnError>({
            responseType: 'json',
            url: '/announcements/{id}/pin',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listAuditEntries<ThrowOnError extends boolean = true>(options: Options<ListAuditEntriesData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListAuditEntriesResponses, ListAuditEntriesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/audit',
            ...options
        });
    }
    
    public listAuditGroups<ThrowOnError extends boolean = true>(options: Options<ListAuditGroupsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListAuditGroupsResponses, ListAuditGroupsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/audit/groups',
            ...options
        });
    }
    
    public listAuditActors<ThrowOnError extends boolean = true>(options: Options<ListAuditActorsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListAuditActorsResponses, ListAuditActorsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/audit/actors',
            ...options
        });
    }
    
    public requestSmsCode<ThrowOnError extends boolean = true>(options: Options<RequestSmsCodeData, ThrowOnError>) {
        return (options.client ?? this.client).post<RequestSmsCodeResponses, RequestSmsCodeErrors, ThrowOnError>({
            url: '/auth/sms/request',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public verifySmsCode<ThrowOnError extends boolean = true>(options: Options<VerifySmsCodeData, ThrowOnError>) {
        return (options.client ?? this.client).post<VerifySmsCodeResponses, VerifySmsCodeErrors, ThrowOnError>({
            responseType: 'json',
            url: '/auth/sms/verify',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public refreshSession<ThrowOnError extends boolean = true>(options: Options<RefreshSessionData, ThrowOnError>) {
        return (options.client ?? this.client).post<RefreshSessionResponses, RefreshSessionErrors, ThrowOnError>({
            responseType: 'json',
            url: '/auth/refresh',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public revokeSession<ThrowOnError extends boolean = true>(options: Options<RevokeSessionData, ThrowOnError>) {
        return (options.client ?? this.client).post<RevokeSessionResponses, RevokeSessionErrors, ThrowOnError>({
            url: '/auth/sign-out',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public previewBankStatement<ThrowOnError extends boolean = true>(options: Options<PreviewBankStatementData, ThrowOnError>) {
        return (options.client ?? this.client).post<PreviewBankStatementResponses, PreviewBankStatementErrors, ThrowOnError>({
            ...formDataBodySerializer,
            responseType: 'json',
            url: '/imports/statements/preview',
            ...options,
            headers: {
                'Content-Type': null,
                ...options.headers
            }
        });
    }
    
    public confirmBankTransactions<ThrowOnError extends boolean = true>(options: Options<ConfirmBankTransactionsData, ThrowOnError>) {
        return (options.client ?? this.client).post<ConfirmBankTransactionsResponses, ConfirmBankTransactionsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/imports/statements/confirm',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listBlocks<ThrowOnError extends boolean = true>(options: Options<ListBlocksData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListBlocksResponses, ListBlocksErrors, ThrowOnError>({
            responseType: 'json',
            url: '/blocks',
            ...options
        });
    }
    
    public createBlock<ThrowOnError extends boolean = true>(options: Options<CreateBlockData, ThrowOnError>) {
        return (options.client ?? this.client).post<CreateBlockResponses, CreateBlockErrors, ThrowOnError>({
            responseType: 'json',
            url: '/blocks',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public removeBlock<ThrowOnError extends boolean = true>(options: Options<RemoveBlockData, ThrowOnError>) {
        return (options.client ?? this.client).delete<RemoveBlockResponses, RemoveBlockErrors, ThrowOnError>({
            responseType: 'json',
            url: '/blocks/{id}',
            ...options
        });
    }
    
    public renameBlock<ThrowOnError extends boolean = true>(options: Options<RenameBlockData, ThrowOnError>) {
        return (options.client ?? this.client).patch<RenameBlockResponses, RenameBlockErrors, ThrowOnError>({
            responseType: 'json',
            url: '/blocks/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listBuildings<ThrowOnError extends boolean = true>(options?: Options<ListBuildingsData, ThrowOnError>) {
        return (options?.client ?? this.client).get<ListBuildingsResponses, ListBuildingsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/buildings',
            ...options
        });
    }
    
    public createBuilding<ThrowOnError extends boolean = true>(options: Options<CreateBuildingData, ThrowOnError>) {
        return (options.client ?? this.client).post<CreateBuildingResponses, CreateBuildingErrors, ThrowOnError>({
            responseType: 'json',
            url: '/buildings',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public getCaretakerSnapshot<ThrowOnError extends boolean = true>(options: Options<GetCaretakerSnapshotData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetCaretakerSnapshotResponses, GetCaretakerSnapshotErrors, ThrowOnError>({
            responseType: 'json',
            url: '/caretaker/snapshot',
            ...options
        });
    }
    
    public syncCaretakerItems<ThrowOnError extends boolean = true>(options: Options<SyncCaretakerItemsData, ThrowOnError>) {
        return (options.client ?? this.client).post<SyncCaretakerItemsResponses, SyncCaretakerItemsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/caretaker/sync',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listClaims<ThrowOnError extends boolean = true>(options: Options<ListClaimsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListClaimsResponses, ListClaimsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/claims',
            ...options
        });
    }
    
    public submitClaim<ThrowOnError extends boolean = true>(options: Options<SubmitClaimData, ThrowOnError>) {
        return (options.client ?? this.client).post<SubmitClaimResponses, SubmitClaimErrors, ThrowOnError>({
            responseType: 'json',
            url: '/claims',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listPendingClaims<ThrowOnError extends boolean = true>(options: Options<ListPendingClaimsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListPendingClaimsResponses, ListPendingClaimsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/claims/pending',
            ...options
        });
    }
    
    public withdrawClaim<ThrowOnError extends boolean = true>(options: Options<WithdrawClaimData, ThrowOnError>) {
        return (options.client ?? this.client).post<WithdrawClaimResponses, WithdrawClaimErrors, ThrowOnError>({
            responseType: 'json',
            url: '/claims/{id}/withdraw',
            ...options
        });
    }
    
    public confirmClaims<ThrowOnError extends boolean = true>(options: Options<ConfirmClaimsData, ThrowOnError>) {
        return (options.client ?? this.client).post<ConfirmClaimsResponses, ConfirmClaimsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/claims/confirm',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public rejectClaims<ThrowOnError extends boolean = true>(options: Options<RejectClaimsData, ThrowOnError>) {
        return (options.client ?? this.client).post<RejectClaimsResponses, RejectClaimsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/claims/reject',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listCollections<ThrowOnError extends boolean = true>(options: Options<ListCollectionsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListCollectionsResponses, ListCollectionsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/collections',
            ...options
        });
    }
    
    public listContacts<ThrowOnError extends boolean = true>(options: Options<ListContactsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListContactsResponses, ListContactsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/contacts',
            ...options
        });
    }
    
    public listContracts<ThrowOnError extends boolean = true>(options: Options<ListContractsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListContractsResponses, ListContractsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/contracts',
            ...options
        });
    }
    
    public createContract<ThrowOnError extends boolean = true>(options: Options<CreateContractData, ThrowOnError>) {
        return (options.client ?? this.client).post<CreateContractResponses, CreateContractErrors, ThrowOnError>({
            responseType: 'json',
            url: '/contracts',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public deleteContract<ThrowOnError extends boolean = true>(options: Options<DeleteContractData, ThrowOnError>) {
        return (options.client ?? this.client).delete<DeleteContractResponses, DeleteContractErrors, ThrowOnError>({
            responseType: 'json',
            url: '/contracts/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public getContract<ThrowOnError extends boolean = true>(options: Options<GetContractData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetContractResponses, GetContractErrors, ThrowOnError>({
            responseType: 'json',
            url: '/contracts/{id}',
            ...options
        });
    }
    
    public updateContract<ThrowOnError extends boolean = true>(options: Options<UpdateContractData, ThrowOnError>) {
        return (options.client ?? this.client).patch<UpdateContractResponses, UpdateContractErrors, ThrowOnError>({
            responseType: 'json',
            url: '/contracts/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public registerDevice<ThrowOnError extends boolean = true>(options: Options<RegisterDeviceData, ThrowOnError>) {
        return (options.client ?? this.client).post<RegisterDeviceResponses, RegisterDeviceErrors, ThrowOnError>({
            responseType: 'json',
            url: '/devices',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public pollNotifications<ThrowOnError extends boolean = true>(options: Options<PollNotificationsData, ThrowOnError>) {
        return (options.client ?? this.client).get<PollNotificationsResponses, PollNotificationsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/notifications/poll',
            ...options
        });
    }
    
    public listDues<ThrowOnError extends boolean = true>(options: Options<ListDuesData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListDuesResponses, ListDuesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/dues',
            ...options
        });
    }
    
    public updateDue<ThrowOnError extends boolean = true>(options: Options<UpdateDueData, ThrowOnError>) {
        return (options.client ?? this.client).patch<UpdateDueResponses, UpdateDueErrors, ThrowOnError>({
            responseType: 'json',
            url: '/dues/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public getFlatBalance<ThrowOnError extends boolean = true>(options: Options<GetFlatBalanceData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetFlatBalanceResponses, GetFlatBalanceErrors, ThrowOnError>({
            responseType: 'json',
            url: '/flats/{id}/balance',
            ...options
        });
    }
    
    public listExpenses<ThrowOnError extends boolean = true>(options: Options<ListExpensesData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListExpensesResponses, ListExpensesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/expenses',
            ...options
        });
    }
    
    public createExpense<ThrowOnError extends boolean = true>(options: Options<CreateExpenseData, ThrowOnError>) {
        return (options.client ?? this.client).post<CreateExpenseResponses, CreateExpenseErrors, ThrowOnError>({
            responseType: 'json',
            url: '/expenses',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public getExpenseSummary<ThrowOnError extends boolean = true>(options: Options<GetExpenseSummaryData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetExpenseSummaryResponses, GetExpenseSummaryErrors, ThrowOnError>({
            responseType: 'json',
            url: '/expenses/summary',
            ...options
        });
    }
    
    public listRepeatCandidates<ThrowOnError extends boolean = true>(options: Options<ListRepeatCandidatesData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListRepeatCandidatesResponses, ListRepeatCandidatesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/expenses/repeat-candidates',
            ...options
        });
    }
    
    public deleteExpense<ThrowOnError extends boolean = true>(options: Options<DeleteExpenseData, ThrowOnError>) {
        return (options.client ?? this.client).delete<DeleteExpenseResponses, DeleteExpenseErrors, ThrowOnError>({
            responseType: 'json',
            url: '/expenses/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public getExpense<ThrowOnError extends boolean = true>(options: Options<GetExpenseData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetExpenseResponses, GetExpenseErrors, ThrowOnError>({
            responseType: 'json',
            url: '/expenses/{id}',
            ...options
        });
    }
    
    public updateExpense<ThrowOnError extends boolean = true>(options: Options<UpdateExpenseData, ThrowOnError>) {
        return (options.client ?? this.client).patch<UpdateExpenseResponses, UpdateExpenseErrors, ThrowOnError>({
            responseType: 'json',
            url: '/expenses/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public createExpensesInBulk<ThrowOnError extends boolean = true>(options: Options<CreateExpensesInBulkData, ThrowOnError>) {
        return (options.client ?? this.client).post<CreateExpensesInBulkResponses, CreateExpensesInBulkErrors, ThrowOnError>({
            responseType: 'json',
            url: '/expenses/bulk',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public downloadWorkbook<ThrowOnError extends boolean = true>(options: Options<DownloadWorkbookData, ThrowOnError>) {
        return (options.client ?? this.client).get<DownloadWorkbookResponses, DownloadWorkbookErrors, ThrowOnError>({
            responseType: 'json',
            url: '/exports/books',
            ...options
        });
    }
    
    public uploadFile<ThrowOnError extends boolean = true>(options: Options<UploadFileData, ThrowOnError>) {
        return (options.client ?? this.client).post<UploadFileResponses, UploadFileErrors, ThrowOnError>({
            ...formDataBodySerializer,
            responseType: 'json',
            url: '/files',
            ...options,
            headers: {
                'Content-Type': null,
                ...options.headers
            }
        });
    }
    
    public getFileMetadata<ThrowOnError extends boolean = true>(options: Options<GetFileMetadataData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetFileMetadataResponses, GetFileMetadataErrors, ThrowOnError>({
            responseType: 'json',
            url: '/files/{id}/metadata',
            ...options
        });
    }
    
    public downloadFile<ThrowOnError extends boolean = true>(options: Options<DownloadFileData, ThrowOnError>) {
        return (options.client ?? this.client).get<DownloadFileResponses, DownloadFileErrors, ThrowOnError>({
            responseType: 'json',
            url: '/files/{id}',
            ...options
        });
    }
    
    public getFinances<ThrowOnError extends boolean = true>(options: Options<GetFinancesData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetFinancesResponses, GetFinancesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/finances',
            ...options
        });
    }
    
    public getYearlyFinances<ThrowOnError extends boolean = true>(options: Options<GetYearlyFinancesData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetYearlyFinancesResponses, GetYearlyFinancesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/finances/yearly',
            ...options
        });
    }
    
    public previewFlatFile<ThrowOnError extends boolean = true>(options: Options<PreviewFlatFileData, ThrowOnError>) {
        return (options.client ?? this.client).post<PreviewFlatFileResponses, PreviewFlatFileErrors, ThrowOnError>({
            ...formDataBodySerializer,
            responseType: 'json',
            url: '/imports/flats/preview',
            ...options,
            headers: {
                'Content-Type': null,
                ...options.headers
            }
        });
    }
    
    public previewFlatText<ThrowOnError extends boolean = true>(options: Options<PreviewFlatTextData, ThrowOnError>) {
        return (options.client ?? this.client).post<PreviewFlatTextResponses, PreviewFlatTextErrors, ThrowOnError>({
            responseType: 'json',
            url: '/imports/flats/preview-text',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public validateFlatRows<ThrowOnError extends boolean = true>(options: Options<ValidateFlatRowsData, ThrowOnError>) {
        return (options.client ?? this.client).post<ValidateFlatRowsResponses, ValidateFlatRowsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/imports/flats/validate',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public compareFlatRows<ThrowOnError extends boolean = true>(options: Options<CompareFlatRowsData, ThrowOnError>) {
        return (options.client ?? this.client).post<CompareFlatRowsResponses, CompareFlatRowsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/imports/flats/compare',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public importFlats<ThrowOnError extends boolean = true>(options: Options<ImportFlatsData, ThrowOnError>) {
        return (options.client ?? this.client).post<ImportFlatsResponses, ImportFlatsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/imports/flats',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listFlats<ThrowOnError extends boolean = true>(options: Options<ListFlatsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListFlatsResponses, ListFlatsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/flats',
            ...options
        });
    }
    
    public addFlats<ThrowOnError extends boolean = true>(options: Options<AddFlatsData, ThrowOnError>) {
        return (options.client ?? this.client).post<AddFlatsResponses, AddFlatsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/flats',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public removeFlat<ThrowOnError extends boolean = true>(options: Options<RemoveFlatData, ThrowOnError>) {
        return (options.client ?? this.client).delete<RemoveFlatResponses, RemoveFlatErrors, ThrowOnError>({
            responseType: 'json',
            url: '/flats/{id}',
            ...options
        });
    }
    
    public getFlat<ThrowOnError extends boolean = true>(options: Options<GetFlatData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetFlatResponses, GetFlatErrors, ThrowOnError>({
            responseType: 'json',
            url: '/flats/{id}',
            ...options
        });
    }
    
    public updateFlat<ThrowOnError extends boolean = true>(options: Options<UpdateFlatData, ThrowOnError>) {
        return (options.client ?? this.client).patch<UpdateFlatResponses, UpdateFlatErrors, ThrowOnError>({
            responseType: 'json',
            url: '/flats/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public restoreFlat<ThrowOnError extends boolean = true>(options: Options<RestoreFlatData, ThrowOnError>) {
        return (options.client ?? this.client).post<RestoreFlatResponses, RestoreFlatErrors, ThrowOnError>({
            responseType: 'json',
            url: '/flats/{id}/restore',
            ...options
        });
    }
    
    public listStatementEntries<ThrowOnError extends boolean = true>(options: Options<ListStatementEntriesData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListStatementEntriesResponses, ListStatementEntriesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/flats/{id}/statement',
            ...options
        });
    }
    
    public listHandovers<ThrowOnError extends boolean = true>(options: Options<ListHandoversData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListHandoversResponses, ListHandoversErrors, ThrowOnError>({
            responseType: 'json',
            url: '/handovers',
            ...options
        });
    }
    
    public getHandoverSummary<ThrowOnError extends boolean = true>(options: Options<GetHandoverSummaryData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetHandoverSummaryResponses, GetHandoverSummaryErrors, ThrowOnError>({
            responseType: 'json',
            url: '/handover/summary',
            ...options
        });
    }
    
    public createHandover<ThrowOnError extends boolean = true>(options: Options<CreateHandoverData, ThrowOnError>) {
        return (options.client ?? this.client).post<CreateHandoverResponses, CreateHandoverErrors, ThrowOnError>({
            responseType: 'json',
            url: '/handover',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public getHealth<ThrowOnError extends boolean = true>(options?: Options<GetHealthData, ThrowOnError>) {
        return (options?.client ?? this.client).get<GetHealthResponses, GetHealthErrors, ThrowOnError>({
            responseType: 'json',
            url: '/health',
            ...options
        });
    }
    
    public getAdminHome<ThrowOnError extends boolean = true>(options: Options<GetAdminHomeData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetAdminHomeResponses, GetAdminHomeErrors, ThrowOnError>({
            responseType: 'json',
            url: '/home/admin',
            ...options
        });
    }
    
    public getResidentHome<ThrowOnError extends boolean = true>(options: Options<GetResidentHomeData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetResidentHomeResponses, GetResidentHomeErrors, ThrowOnError>({
            responseType: 'json',
            url: '/home/resident',
            ...options
        });
    }
    
    public listNotifications<ThrowOnError extends boolean = true>(options?: Options<ListNotificationsData, ThrowOnError>) {
        return (options?.client ?? this.client).get<ListNotificationsResponses, ListNotificationsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/notifications',
            ...options
        });
    }
    
    public countUnreadNotifications<ThrowOnError extends boolean = true>(options?: Options<CountUnreadNotificationsData, ThrowOnError>) {
        return (options?.client ?? this.client).get<CountUnreadNotificationsResponses, CountUnreadNotificationsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/notifications/unread-count',
            ...options
        });
    }
    
    public markNotificationsRead<ThrowOnError extends boolean = true>(options: Options<MarkNotificationsReadData, ThrowOnError>) {
        return (options.client ?? this.client).post<MarkNotificationsReadResponses, MarkNotificationsReadErrors, ThrowOnError>({
            url: '/notifications/read',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listIncomeEntries<ThrowOnError extends boolean = true>(options: Options<ListIncomeEntriesData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListIncomeEntriesResponses, ListIncomeEntriesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/income',
            ...options
        });
    }
    
    public createIncomeEntry<ThrowOnError extends boolean = true>(options: Options<CreateIncomeEntryData, ThrowOnError>) {
        return (options.client ?? this.client).post<CreateIncomeEntryResponses, CreateIncomeEntryErrors, ThrowOnError>({
            responseType: 'json',
            url: '/income',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public deleteIncomeEntry<ThrowOnError extends boolean = true>(options: Options<DeleteIncomeEntryData, ThrowOnError>) {
        return (options.client ?? this.client).delete<DeleteIncomeEntryResponses, DeleteIncomeEntryErrors, ThrowOnError>({
            responseType: 'json',
            url: '/income/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public getIncomeEntry<ThrowOnError extends boolean = true>(options: Options<GetIncomeEntryData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetIncomeEntryResponses, GetIncomeEntryErrors, ThrowOnError>({
            responseType: 'json',
            url: '/income/{id}',
            ...options
        });
    }
    
    public updateIncomeEntry<ThrowOnError extends boolean = true>(options: Options<UpdateIncomeEntryData, ThrowOnError>) {
        return (options.client ?? this.client).patch<UpdateIncomeEntryResponses, UpdateIncomeEntryErrors, ThrowOnError>({
            responseType: 'json',
            url: '/income/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listJobTicks<ThrowOnError extends boolean = true>(options: Options<ListJobTicksData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListJobTicksResponses, ListJobTicksErrors, ThrowOnError>({
            responseType: 'json',
            url: '/job-ticks',
            ...options
        });
    }
    
    public listJobDays<ThrowOnError extends boolean = true>(options: Options<ListJobDaysData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListJobDaysResponses, ListJobDaysErrors, ThrowOnError>({
            responseType: 'json',
            url: '/job-ticks/days',
            ...options
        });
    }
    
    public joinBuilding<ThrowOnError extends boolean = true>(options: Options<JoinBuildingData, ThrowOnError>) {
        return (options.client ?? this.client).post<JoinBuildingResponses, JoinBuildingErrors, ThrowOnError>({
            responseType: 'json',
            url: '/join',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public joinOwnFlat<ThrowOnError extends boolean = true>(options: Options<JoinOwnFlatData, ThrowOnError>) {
        return (options.client ?? this.client).post<JoinOwnFlatResponses, JoinOwnFlatErrors, ThrowOnError>({ url: '/flats/{id}/join', ...options });
    }
    
    public createJoinCode<ThrowOnError extends boolean = true>(options: Options<CreateJoinCodeData, ThrowOnError>) {
        return (options.client ?? this.client).post<CreateJoinCodeResponses, CreateJoinCodeErrors, ThrowOnError>({
            responseType: 'json',
            url: '/join-codes',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public revokeJoinCode<ThrowOnError extends boolean = true>(options: Options<RevokeJoinCodeData, ThrowOnError>) {
        return (options.client ?? this.client).delete<RevokeJoinCodeResponses, RevokeJoinCodeErrors, ThrowOnError>({ url: '/join-codes/{id}', ...options });
    }
    
    public listLevies<ThrowOnError extends boolean = true>(options: Options<ListLeviesData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListLeviesResponses, ListLeviesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/levies',
            ...options
        });
    }
    
    public createLevy<ThrowOnError extends boolean = true>(options: Options<CreateLevyData, ThrowOnError>) {
        return (options.client ?? this.client).post<CreateLevyResponses, CreateLevyErrors, ThrowOnError>({
            responseType: 'json',
            url: '/levies',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public cancelLevy<ThrowOnError extends boolean = true>(options: Options<CancelLevyData, ThrowOnError>) {
        return (options.client ?? this.client).delete<CancelLevyResponses, CancelLevyErrors, ThrowOnError>({ url: '/levies/{id}', ...options });
    }
    
    public getLevy<ThrowOnError extends boolean = true>(options: Options<GetLevyData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetLevyResponses, GetLevyErrors, ThrowOnError>({
            responseType: 'json',
            url: '/levies/{id}',
            ...options
        });
    }
    
    public listMembers<ThrowOnError extends boolean = true>(options: Options<ListMembersData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListMembersResponses, ListMembersErrors, ThrowOnError>({
            responseType: 'json',
            url: '/members',
            ...options
        });
    }
    
    public listHouseholds<ThrowOnError extends boolean = true>(options: Options<ListHouseholdsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListHouseholdsResponses, ListHouseholdsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/households',
            ...options
        });
    }
    
    public getHousehold<ThrowOnError extends boolean = true>(options: Options<GetHouseholdData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetHouseholdResponses, GetHouseholdErrors, ThrowOnError>({
            responseType: 'json',
            url: '/flats/{id}/household',
            ...options
        });
    }
    
    public listOwnTenants<ThrowOnError extends boolean = true>(options: Options<ListOwnTenantsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListOwnTenantsResponses, ListOwnTenantsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/tenants',
            ...options
        });
    }
    
    public removeMember<ThrowOnError extends boolean = true>(options: Options<RemoveMemberData, ThrowOnError>) {
        return (options.client ?? this.client).delete<RemoveMemberResponses, RemoveMemberErrors, ThrowOnError>({ url: '/members/{userId}', ...options });
    }
    
    public removeFlatResident<ThrowOnError extends boolean = true>(options: Options<RemoveFlatResidentData, ThrowOnError>) {
        return (options.client ?? this.client).delete<RemoveFlatResidentResponses, RemoveFlatResidentErrors, ThrowOnError>({ url: '/flats/{id}/residents/{userId}', ...options });
    }
    
    public leaveBuilding<ThrowOnError extends boolean = true>(options: Options<LeaveBuildingData, ThrowOnError>) {
        return (options.client ?? this.client).post<LeaveBuildingResponses, LeaveBuildingErrors, ThrowOnError>({ url: '/leave', ...options });
    }
    
    public listOpeningBalances<ThrowOnError extends boolean = true>(options: Options<ListOpeningBalancesData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListOpeningBalancesResponses, ListOpeningBalancesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/opening-balances',
            ...options
        });
    }
    
    public setOpeningBalances<ThrowOnError extends boolean = true>(options: Options<SetOpeningBalancesData, ThrowOnError>) {
        return (options.client ?? this.client).patch<SetOpeningBalancesResponses, SetOpeningBalancesErrors, ThrowOnError>({
            url: '/opening-balances',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listOverdueFlats<ThrowOnError extends boolean = true>(options: Options<ListOverdueFlatsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListOverdueFlatsResponses, ListOverdueFlatsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/overdue',
            ...options
        });
    }
    
    public listPayments<ThrowOnError extends boolean = true>(options: Options<ListPaymentsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListPaymentsResponses, ListPaymentsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/payments',
            ...options
        });
    }
    
    public recordPayment<ThrowOnError extends boolean = true>(options: Options<RecordPaymentData, ThrowOnError>) {
        return (options.client ?? this.client).post<RecordPaymentResponses, RecordPaymentErrors, ThrowOnError>({
            responseType: 'json',
            url: '/payments',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public previewPayment<ThrowOnError extends boolean = true>(options: Options<PreviewPaymentData, ThrowOnError>) {
        return (options.client ?? this.client).get<PreviewPaymentResponses, PreviewPaymentErrors, ThrowOnError>({
            responseType: 'json',
            url: '/payments/preview',
            ...options
        });
    }
    
    public deletePayment<ThrowOnError extends boolean = true>(options: Options<DeletePaymentData, ThrowOnError>) {
        return (options.client ?? this.client).delete<DeletePaymentResponses, DeletePaymentErrors, ThrowOnError>({
            responseType: 'json',
            url: '/payments/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public getPayment<ThrowOnError extends boolean = true>(options: Options<GetPaymentData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetPaymentResponses, GetPaymentErrors, ThrowOnError>({
            responseType: 'json',
            url: '/payments/{id}',
            ...options
        });
    }
    
    public updatePayment<ThrowOnError extends boolean = true>(options: Options<UpdatePaymentData, ThrowOnError>) {
        return (options.client ?? this.client).patch<UpdatePaymentResponses, UpdatePaymentErrors, ThrowOnError>({
            responseType: 'json',
            url: '/payments/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public collectPayments<ThrowOnError extends boolean = true>(options: Options<CollectPaymentsData, ThrowOnError>) {
        return (options.client ?? this.client).post<CollectPaymentsResponses, CollectPaymentsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/payments/bulk',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public deleteAccount<ThrowOnError extends boolean = true>(options?: Options<DeleteAccountData, ThrowOnError>) {
        return (options?.client ?? this.client).delete<DeleteAccountResponses, DeleteAccountErrors, ThrowOnError>({ url: '/me', ...options });
    }
    
    public getProfile<ThrowOnError extends boolean = true>(options?: Options<GetProfileData, ThrowOnError>) {
        return (options?.client ?? this.client).get<GetProfileResponses, GetProfileErrors, ThrowOnError>({
            responseType: 'json',
            url: '/me',
            ...options
        });
    }
    
    public updateProfile<ThrowOnError extends boolean = true>(options: Options<UpdateProfileData, ThrowOnError>) {
        return (options.client ?? this.client).patch<UpdateProfileResponses, UpdateProfileErrors, ThrowOnError>({
            responseType: 'json',
            url: '/me',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public cancelScheduledRates<ThrowOnError extends boolean = true>(options: Options<CancelScheduledRatesData, ThrowOnError>) {
        return (options.client ?? this.client).delete<CancelScheduledRatesResponses, CancelScheduledRatesErrors, ThrowOnError>({
            url: '/rates',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listFlatRates<ThrowOnError extends boolean = true>(options: Options<ListFlatRatesData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListFlatRatesResponses, ListFlatRatesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/rates',
            ...options
        });
    }
    
    public setFlatRates<ThrowOnError extends boolean = true>(options: Options<SetFlatRatesData, ThrowOnError>) {
        return (options.client ?? this.client).patch<SetFlatRatesResponses, SetFlatRatesErrors, ThrowOnError>({
            url: '/rates',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public previewRepricing<ThrowOnError extends boolean = true>(options: Options<PreviewRepricingData, ThrowOnError>) {
        return (options.client ?? this.client).post<PreviewRepricingResponses, PreviewRepricingErrors, ThrowOnError>({
            responseType: 'json',
            url: '/rates/preview',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public saveReadings<ThrowOnError extends boolean = true>(options: Options<SaveReadingsData, ThrowOnError>) {
        return (options.client ?? this.client).post<SaveReadingsResponses, SaveReadingsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/readings/bulk',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public correctReading<ThrowOnError extends boolean = true>(options: Options<CorrectReadingData, ThrowOnError>) {
        return (options.client ?? this.client).patch<CorrectReadingResponses, CorrectReadingErrors, ThrowOnError>({
            url: '/readings',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public downloadReceipt<ThrowOnError extends boolean = true>(options: Options<DownloadReceiptData, ThrowOnError>) {
        return (options.client ?? this.client).get<DownloadReceiptResponses, DownloadReceiptErrors, ThrowOnError>({
            responseType: 'json',
            url: '/payments/{id}/receipt',
            ...options
        });
    }
    
    public downloadFlatStatement<ThrowOnError extends boolean = true>(options: Options<DownloadFlatStatementData, ThrowOnError>) {
        return (options.client ?? this.client).get<DownloadFlatStatementResponses, DownloadFlatStatementErrors, ThrowOnError>({
            responseType: 'json',
            url: '/flats/{id}/statement/pdf',
            ...options
        });
    }
    
    public sendReminders<ThrowOnError extends boolean = true>(options: Options<SendRemindersData, ThrowOnError>) {
        return (options.client ?? this.client).post<SendRemindersResponses, SendRemindersErrors, ThrowOnError>({
            responseType: 'json',
            url: '/reminders',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public downloadMonthlyReport<ThrowOnError extends boolean = true>(options: Options<DownloadMonthlyReportData, ThrowOnError>) {
        return (options.client ?? this.client).get<DownloadMonthlyReportResponses, DownloadMonthlyReportErrors, ThrowOnError>({
            responseType: 'json',
            url: '/reports/monthly',
            ...options
        });
    }
    
    public getMonthlyReportSummary<ThrowOnError extends boolean = true>(options: Options<GetMonthlyReportSummaryData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetMonthlyReportSummaryResponses, GetMonthlyReportSummaryErrors, ThrowOnError>({
            responseType: 'json',
            url: '/reports/monthly/summary',
            ...options
        });
    }
    
    public downloadYearlyReport<ThrowOnError extends boolean = true>(options: Options<DownloadYearlyReportData, ThrowOnError>) {
        return (options.client ?? this.client).get<DownloadYearlyReportResponses, DownloadYearlyReportErrors, ThrowOnError>({
            responseType: 'json',
            url: '/reports/yearly',
            ...options
        });
    }
    
    public getYearlyReportSummary<ThrowOnError extends boolean = true>(options: Options<GetYearlyReportSummaryData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetYearlyReportSummaryResponses, GetYearlyReportSummaryErrors, ThrowOnError>({
            responseType: 'json',
            url: '/reports/yearly/summary',
            ...options
        });
    }
    
    public listRequests<ThrowOnError extends boolean = true>(options: Options<ListRequestsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListRequestsResponses, ListRequestsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/requests',
            ...options
        });
    }
    
    public createRequest<ThrowOnError extends boolean = true>(options: Options<CreateRequestData, ThrowOnError>) {
        return (options.client ?? this.client).post<CreateRequestResponses, CreateRequestErrors, ThrowOnError>({
            responseType: 'json',
            url: '/requests',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public countRequests<ThrowOnError extends boolean = true>(options: Options<CountRequestsData, ThrowOnError>) {
        return (options.client ?? this.client).get<CountRequestsResponses, CountRequestsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/requests/counts',
            ...options
        });
    }
    
    public getRequest<ThrowOnError extends boolean = true>(options: Options<GetRequestData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetRequestResponses, GetRequestErrors, ThrowOnError>({
            responseType: 'json',
            url: '/requests/{id}',
            ...options
        });
    }
    
    public updateRequest<ThrowOnError extends boolean = true>(options: Options<UpdateRequestData, ThrowOnError>) {
        return (options.client ?? this.client).patch<UpdateRequestResponses, UpdateRequestErrors, ThrowOnError>({
            responseType: 'json',
            url: '/requests/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public getSettings<ThrowOnError extends boolean = true>(options: Options<GetSettingsData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetSettingsResponses, GetSettingsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/settings',
            ...options
        });
    }
    
    public updateSettings<ThrowOnError extends boolean = true>(options: Options<UpdateSettingsData, ThrowOnError>) {
        return (options.client ?? this.client).patch<UpdateSettingsResponses, UpdateSettingsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/settings',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public previewSchedule<ThrowOnError extends boolean = true>(options: Options<PreviewScheduleData, ThrowOnError>) {
        return (options.client ?? this.client).get<PreviewScheduleResponses, PreviewScheduleErrors, ThrowOnError>({
            responseType: 'json',
            url: '/settings/schedule-preview',
            ...options
        });
    }
    
    public listSplits<ThrowOnError extends boolean = true>(options: Options<ListSplitsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListSplitsResponses, ListSplitsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/splits',
            ...options
        });
    }
    
    public createSplit<ThrowOnError extends boolean = true>(options: Options<CreateSplitData, ThrowOnError>) {
        return (options.client ?? this.client).post<CreateSplitResponses, CreateSplitErrors, ThrowOnError>({
            responseType: 'json',
            url: '/splits',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public getSplitTotals<ThrowOnError extends boolean = true>(options: Options<GetSplitTotalsData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetSplitTotalsResponses, GetSplitTotalsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/splits/totals',
            ...options
        });
    }
    
    public listSplitParticipants<ThrowOnError extends boolean = true>(options: Options<ListSplitParticipantsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListSplitParticipantsResponses, ListSplitParticipantsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/splits/participants',
            ...options
        });
    }
    
    public previewEqualShares<ThrowOnError extends boolean = true>(options: Options<PreviewEqualSharesData, ThrowOnError>) {
        return (options.client ?? this.client).get<PreviewEqualSharesResponses, PreviewEqualSharesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/splits/preview',
            ...options
        });
    }
    
    public deleteSplit<ThrowOnError extends boolean = true>(options: Options<DeleteSplitData, ThrowOnError>) {
        return (options.client ?? this.client).delete<DeleteSplitResponses, DeleteSplitErrors, ThrowOnError>({ url: '/splits/{id}', ...options });
    }
    
    public getSplit<ThrowOnError extends boolean = true>(options: Options<GetSplitData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetSplitResponses, GetSplitErrors, ThrowOnError>({
            responseType: 'json',
            url: '/splits/{id}',
            ...options
        });
    }
    
    public updateSplit<ThrowOnError extends boolean = true>(options: Options<UpdateSplitData, ThrowOnError>) {
        return (options.client ?? this.client).put<UpdateSplitResponses, UpdateSplitErrors, ThrowOnError>({
            responseType: 'json',
            url: '/splits/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public setShareSettled<ThrowOnError extends boolean = true>(options: Options<SetShareSettledData, ThrowOnError>) {
        return (options.client ?? this.client).put<SetShareSettledResponses, SetShareSettledErrors, ThrowOnError>({
            url: '/splits/{id}/shares/{userId}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listVendors<ThrowOnError extends boolean = true>(options: Options<ListVendorsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListVendorsResponses, ListVendorsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/vendors',
            ...options
        });
    }
    
    public createVendor<ThrowOnError extends boolean = true>(options: Options<CreateVendorData, ThrowOnError>) {
        return (options.client ?? this.client).post<CreateVendorResponses, CreateVendorErrors, ThrowOnError>({
            responseType: 'json',
            url: '/vendors',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public archiveVendor<ThrowOnError extends boolean = true>(options: Options<ArchiveVendorData, ThrowOnError>) {
        return (options.client ?? this.client).delete<ArchiveVendorResponses, ArchiveVendorErrors, ThrowOnError>({
            responseType: 'json',
            url: '/vendors/{id}',
            ...options
        });
    }
    
    public getVendor<ThrowOnError extends boolean = true>(options: Options<GetVendorData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetVendorResponses, GetVendorErrors, ThrowOnError>({
            responseType: 'json',
            url: '/vendors/{id}',
            ...options
        });
    }
    
    public updateVendor<ThrowOnError extends boolean = true>(options: Options<UpdateVendorData, ThrowOnError>) {
        return (options.client ?? this.client).patch<UpdateVendorResponses, UpdateVendorErrors, ThrowOnError>({
            responseType: 'json',
            url: '/vendors/{id}',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listVisitors<ThrowOnError extends boolean = true>(options: Options<ListVisitorsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListVisitorsResponses, ListVisitorsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/visitors',
            ...options
        });
    }
    
    public listOwnVisitors<ThrowOnError extends boolean = true>(options: Options<ListOwnVisitorsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListOwnVisitorsResponses, ListOwnVisitorsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/visitors/mine',
            ...options
        });
    }
    
    public getWaterMonth<ThrowOnError extends boolean = true>(options: Options<GetWaterMonthData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetWaterMonthResponses, GetWaterMonthErrors, ThrowOnError>({
            responseType: 'json',
            url: '/water',
            ...options
        });
    }
    
    public previewWaterBill<ThrowOnError extends boolean = true>(options: Options<PreviewWaterBillData, ThrowOnError>) {
        return (options.client ?? this.client).post<PreviewWaterBillResponses, PreviewWaterBillErrors, ThrowOnError>({
            responseType: 'json',
            url: '/water/preview',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public listWaterBills<ThrowOnError extends boolean = true>(options: Options<ListWaterBillsData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListWaterBillsResponses, ListWaterBillsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/water/bills',
            ...options
        });
    }
    
    public getWaterBill<ThrowOnError extends boolean = true>(options: Options<GetWaterBillData, ThrowOnError>) {
        return (options.client ?? this.client).get<GetWaterBillResponses, GetWaterBillErrors, ThrowOnError>({
            responseType: 'json',
            url: '/water/bills/{id}',
            ...options
        });
    }
    
    public listFlatWaterShares<ThrowOnError extends boolean = true>(options: Options<ListFlatWaterSharesData, ThrowOnError>) {
        return (options.client ?? this.client).get<ListFlatWaterSharesResponses, ListFlatWaterSharesErrors, ThrowOnError>({
            responseType: 'json',
            url: '/water/shares',
            ...options
        });
    }
    
    public postWaterBill<ThrowOnError extends boolean = true>(options: Options<PostWaterBillData, ThrowOnError>) {
        return (options.client ?? this.client).post<PostWaterBillResponses, PostWaterBillErrors, ThrowOnError>({
            responseType: 'json',
            url: '/water/post',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
    
    public reverseWaterBill<ThrowOnError extends boolean = true>(options: Options<ReverseWaterBillData, ThrowOnError>) {
        return (options.client ?? this.client).post<ReverseWaterBillResponses, ReverseWaterBillErrors, ThrowOnError>({
            responseType: 'json',
            url: '/water/bills/{id}/reverse',
            ...options
        });
    }
    
    public updateWaterSettings<ThrowOnError extends boolean = true>(options: Options<UpdateWaterSettingsData, ThrowOnError>) {
        return (options.client ?? this.client).put<UpdateWaterSettingsResponses, UpdateWaterSettingsErrors, ThrowOnError>({
            responseType: 'json',
            url: '/water/settings',
            ...options,
            headers: {
                'Content-Type': 'application/json',
                ...options.headers
            }
        });
    }
}

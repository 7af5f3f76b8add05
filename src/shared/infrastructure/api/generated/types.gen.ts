// @ts-nocheck
// Generated from server/openapi.json by `npm run generate:api`.

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

export type ErrorCodeInput = 'validation_failed' | 'payload_too_large' | 'unauthenticated' | 'forbidden' | 'not_found' | 'rate_limited' | 'version_conflict' | 'record_duplicate' | 'idempotency_key_reused' | 'internal_error' | 'sms_code_invalid' | 'sms_resend_too_soon' | 'sms_delivery_failed' | 'phone_locked' | 'join_code_invalid' | 'start_month_out_of_range' | 'flat_limit_exceeded' | 'flat_number_duplicate' | 'flat_archived' | 'block_limit_exceeded' | 'block_name_duplicate' | 'month_out_of_range' | 'date_in_future' | 'date_before_start_month' | 'reference_duplicate' | 'balance_changed' | 'payment_deleted' | 'file_type_unsupported' | 'file_damaged' | 'file_too_large' | 'image_too_large' | 'file_storage_failed' | 'last_admin' | 'handover_required' | 'member_is_caretaker' | 'invitee_is_caretaker' | 'invitee_is_resident' | 'invitee_is_owner' | 'claim_confirmed' | 'claim_rejected' | 'claim_withdrawn' | 'claim_reference_recorded' | 'effective_month_out_of_range' | 'rate_already_started' | 'levy_without_flats' | 'reminder_nothing_due' | 'reminder_claim_pending' | 'reminder_no_resident' | 'expense_deleted' | 'expense_already_repeated' | 'income_deleted' | 'contract_dates_invalid' | 'contract_already_renewed' | 'request_cost_required' | 'split_unbalanced' | 'split_total_too_small' | 'split_participant_invalid' | 'split_locked' | 'caretaker_flat_missing' | 'caretaker_photo_missing' | 'import_file_pdf' | 'import_file_protected' | 'import_file_unreadable' | 'import_file_empty' | 'import_row_limit_exceeded' | 'import_size_limit_exceeded' | 'import_timed_out' | 'import_row_misaligned' | 'import_row_invalid' | 'statement_header_missing' | 'statement_date_invalid' | 'statement_amount_invalid' | 'statement_direction_unknown' | 'statement_reference_recorded' | 'statement_similar_payment' | 'report_period_out_of_range' | 'document_timed_out' | 'handover_to_self' | 'handover_books_changed' | 'reading_frozen' | 'reading_month_invalid' | 'reading_superseded' | 'water_bill_blocked' | 'water_bill_exists' | 'water_bill_reversed' | 'water_flats_missing' | 'water_preview_stale';

export type ErrorResponseInput = {
    code: ErrorCodeInput;
    message: string;
    details?: {
        [key: string]: string | number;
    };
};

export type AnnouncementSummaryInput = {
    id: string;
    title: string;
    pinned: boolean;
    isUnread: boolean;
    authorName: string | null;
    createdAt: string;
    excerpt: string;
};

export type AnnouncementInput = {
    id: string;
    title: string;
    pinned: boolean;
    isUnread: boolean;
    authorName: string | null;
    createdAt: string;
    body: string;
    editedAt: string | null;
    version: number;
};

export type LatestAnnouncementInput = {
    announcement: AnnouncementSummaryInput | null;
};

export type AuditEntityInput = 'payment' | 'expense' | 'income' | 'due' | 'rate' | 'levy' | 'reading' | 'water_bill' | 'settings' | 'flat' | 'membership' | 'contract' | 'vendor';

export type AuditSnapshotInput = {
    [key: string]: string | number | boolean | null;
};

export type AuditEntryInput = {
    id: number;
    entity: AuditEntityInput;
    entityId: string;
    action: 'create' | 'update' | 'delete';
    byUser: string | null;
    byUserName: string | null;
    flatLabel: string | null;
    /**
     * The subject of a membership entry
     */
    memberName: string | null;
    at: string;
    before: AuditSnapshotInput | null;
    after: AuditSnapshotInput | null;
};

export type AuditGroupInput = {
    newestEntry: AuditEntryInput;
    oldestEntryId: number;
    entryCount: number;
    /**
     * The sum of the records' amounts; 0 if they have none
     */
    totalAmount: number;
};

export type AuditActorInput = {
    id: string;
    name: string | null;
};

export type LanguageInput = 'te' | 'hi' | 'en';

export type ProfileInput = {
    id: string;
    name: string | null;
    email: string | null;
    showPhone: boolean;
    language: LanguageInput;
};

export type TokenPairInput = {
    sessionToken: string;
    refreshToken: string;
};

export type JoinCodeRoleInput = 'owner' | 'tenant' | 'caretaker';

export type JoinCodeInput = {
    code: string;
    expiresAt: string;
};

export type InviteInput = {
    code: string;
    expiresAt: string;
    id: string;
    flatId: string | null;
    phone: string;
    isExpired: boolean;
};

export type BuildingMemberInput = {
    userId: string;
    /**
     * Null until the user has filled in their profile
     */
    name: string | null;
    phone: string;
    joinedAt: string;
    role: 'admin' | 'resident' | 'caretaker';
    flats: Array<{
        id: string;
        label: string;
        role: 'owner' | 'tenant';
    }>;
};

export type FlatResidentInput = {
    userId: string;
    /**
     * Null until the user has filled in their profile
     */
    name: string | null;
    phone: string;
    joinedAt: string;
    flatId: string;
    role: 'owner' | 'tenant';
    /**
     * An owner who was invited in addition to the listed number
     */
    isCoOwner: boolean;
    /**
     * An owner whose number was replaced on the flat list
     */
    isUnlistedOwner: boolean;
};

export type MemberListInput = {
    items: Array<BuildingMemberInput>;
    caretakerInvites: Array<InviteInput>;
};

export type TenantListInput = {
    items: Array<FlatResidentInput>;
    invites: Array<InviteInput>;
};

/**
 * Why ownerPhone changes. new_owner hides the flat's earlier records from the new number, and is the default if the flat has a listed number or has had another owner as a member.
 */
export type OwnerChangeInput = 'new_owner' | 'corrected_number';

export type FlatInput = {
    id: string;
    blockId: string | null;
    blockName: string | null;
    number: string;
    label: string;
    ownerName: string | null;
    ownerPhone: string | null;
    startMonth: string;
    archived: boolean;
};

export type FlatDetailInput = {
    id: string;
    blockId: string | null;
    blockName: string | null;
    number: string;
    label: string;
    ownerName: string | null;
    ownerPhone: string | null;
    startMonth: string;
    archived: boolean;
    /**
     * Removal archives the flat instead of deleting it
     */
    hasHistory: boolean;
    /**
     * The listed number belongs to an active owner
     */
    hasOwnerJoined: boolean;
    /**
     * Null when no code can be redeemed
     */
    ownerCode: JoinCodeInput | null;
    residents: Array<FlatResidentInput>;
};

export type HouseholdInput = {
    id: string;
    blockId: string | null;
    blockName: string | null;
    number: string;
    label: string;
    ownerName: string | null;
    ownerPhone: string | null;
    startMonth: string;
    archived: boolean;
    residents: Array<FlatResidentInput>;
    ownerInvites: Array<InviteInput>;
    /**
     * The listed owner joined, then left or was removed
     */
    hasListedOwnerLeft: boolean;
};

export type BlockInput = {
    id: string;
    name: string;
    archived: boolean;
    /**
     * Excludes archived flats
     */
    flatCount: number;
};

export type MemberFlatInput = {
    id: string;
    label: string;
    role: 'owner' | 'tenant';
};

export type BuildingRoleInput = 'admin' | 'resident' | 'caretaker';

export type BuildingInput = {
    id: string;
    name: string;
    startMonth: string;
    role: BuildingRoleInput;
    /**
     * The flats that the user owns or rents
     */
    flats: Array<MemberFlatInput>;
};

export type SetupProgressInput = {
    hasUpiId: boolean;
    /**
     * A second user is an owner or an admin
     */
    hasJoinedOwner: boolean;
    hasJoinedCaretaker: boolean;
};

export type CaretakerJobInput = 'sweeping' | 'water_tank' | 'dustbins' | 'plants' | 'tank_cleaning';

export type JobTickInput = {
    job: CaretakerJobInput;
    date: string;
    byUser: string;
    byUserName: string | null;
    at: string;
};

export type JobDayInput = {
    date: string;
    /**
     * Distinct jobs that have a tick
     */
    jobCount: number;
};

export type DueKindInput = 'maintenance' | 'water' | 'late_fee' | 'opening_balance' | 'levy';

export type DueInput = {
    id: string;
    flatId: string;
    month: string;
    kind: DueKindInput;
    levyName: string | null;
    waterUsage: {
        /**
         * The month in which the water was used
         */
        month: string;
        /**
         * Null if the building had no meters
         */
        consumption: number | null;
    } | null;
    amount: number;
    paidAmount: number;
    remainingAmount: number;
    waived: boolean;
    dueDate: string;
    version: number;
};

export type FlatBalanceInput = {
    flatId: string;
    flatLabel: string;
    ownerName: string | null;
    unpaidDues: Array<DueInput>;
    unpaidAmount: number;
    advanceAmount: number;
};

export type PaymentMethodInput = 'upi' | 'cash' | 'bank' | 'cheque';

export type BulkPaymentResultInput = {
    flatId: string;
    status: 'recorded' | 'failed';
    paymentId?: string;
    errorCode?: ErrorCodeInput;
};

export type PaymentInput = {
    id: string;
    flatId: string;
    flatLabel: string;
    month: string;
    amount: number;
    advanceAmount: number;
    /**
     * The months of the dues that it is allocated to
     */
    coveredMonths: Array<string>;
    /**
     * Null for an opening advance
     */
    method: PaymentMethodInput | null;
    ref: string | null;
    paidOn: string;
    /**
     * Null for an opening advance
     */
    receiptNumber: number | null;
    deleted: boolean;
    deletionReason: string | null;
    version: number;
};

export type CoveredDueInput = {
    dueId: string;
    month: string;
    kind: DueKindInput;
    levyName: string | null;
    waterUsage: {
        /**
         * The month in which the water was used
         */
        month: string;
        /**
         * Null if the building had no meters
         */
        consumption: number | null;
    } | null;
    amount: number;
};

export type PaymentDetailInput = {
    id: string;
    flatId: string;
    flatLabel: string;
    month: string;
    amount: number;
    advanceAmount: number;
    /**
     * The months of the dues that it is allocated to
     */
    coveredMonths: Array<string>;
    method: PaymentMethodInput;
    ref: string | null;
    paidOn: string;
    receiptNumber: number;
    deleted: boolean;
    deletionReason: string | null;
    version: number;
    coveredDues: Array<CoveredDueInput>;
};

export type PaymentPreviewInput = {
    clearedMonths: Array<string>;
    unpaidAmount: number;
    advanceAmount: number;
    /**
     * The late fees that a payment dated paidOn cancels
     */
    waivedLateFee: number;
};

export type ExpenseCategoryInput = 'salary' | 'electricity' | 'repair' | 'amc' | 'water' | 'other';

export type BulkExpenseResultInput = {
    status: 'recorded' | 'failed';
    expenseId?: string;
    errorCode?: ErrorCodeInput;
};

export type ExpenseInput = {
    id: string;
    category: ExpenseCategoryInput;
    amount: number;
    date: string;
    vendorId: string | null;
    vendorName: string | null;
    method: PaymentMethodInput | null;
    note: string | null;
    fileId: string | null;
    repeatedFromId: string | null;
    deleted: boolean;
    version: number;
};

export type ExpenseDetailInput = {
    id: string;
    category: ExpenseCategoryInput;
    amount: number;
    date: string;
    vendorId: string | null;
    vendorName: string | null;
    method: PaymentMethodInput | null;
    note: string | null;
    fileId: string | null;
    repeatedFromId: string | null;
    deleted: boolean;
    version: number;
    request: {
        id: string;
        title: string;
        source: 'resident' | 'caretaker';
    } | null;
};

export type ExpenseCategoryTotalInput = {
    category: ExpenseCategoryInput;
    amount: number;
    expenseCount: number;
};

export type ExpenseSummaryInput = {
    totalAmount: number;
    expenseCount: number;
    deletedCount: number;
    /**
     * Largest amount first
     */
    categories: Array<ExpenseCategoryTotalInput>;
};

export type RepeatStatusInput = 'regular' | 'occasional' | 'similar_recorded' | 'repeated';

export type RepeatCandidateInput = {
    expense: ExpenseInput;
    status: RepeatStatusInput;
    suggestedDate: string;
};

export type RequestStateInput = 'open' | 'in_progress' | 'done' | 'closed';

export type RequestSourceInput = 'resident' | 'caretaker';

export type MaintenanceRequestInput = {
    id: string;
    flatId: string | null;
    flatLabel: string | null;
    source: RequestSourceInput;
    raisedBy: string;
    authorName: string | null;
    title: string;
    description: string | null;
    fileId: string | null;
    state: RequestStateInput;
    vendor: {
        id: string;
        name: string;
        trade: string;
        phone: string | null;
    } | null;
    cost: number | null;
    expense: {
        id: string;
        version: number;
    } | null;
    createdAt: string;
    version: number;
};

export type RequestEventInput = {
    id: number;
    kind: 'raised' | 'state_changed' | 'updated';
    state: RequestStateInput;
    note: string | null;
    vendorName: string | null;
    cost: number | null;
    actorName: string | null;
    at: string;
};

export type RequestDetailInput = {
    id: string;
    flatId: string | null;
    flatLabel: string | null;
    source: RequestSourceInput;
    raisedBy: string;
    authorName: string | null;
    title: string;
    description: string | null;
    fileId: string | null;
    state: RequestStateInput;
    vendor: {
        id: string;
        name: string;
        trade: string;
        phone: string | null;
    } | null;
    cost: number | null;
    expense: {
        id: string;
        version: number;
    } | null;
    createdAt: string;
    version: number;
    /**
     * Newest first
     */
    events: Array<RequestEventInput>;
};

export type RequestCountsInput = {
    open: number;
    in_progress: number;
    done: number;
    closed: number;
};

export type VisitorPurposeInput = 'delivery' | 'guest' | 'house_help' | 'repair' | 'cab' | 'other';

export type VisitorInput = {
    id: string;
    flatId: string;
    flatLabel: string;
    name: string | null;
    purpose: VisitorPurposeInput;
    at: string;
};

export type CaretakerFlatInput = {
    id: string;
    label: string;
    blockName: string | null;
    startMonth: string;
    /**
     * By month, for the last three months
     */
    readings: {
        [key: string]: number;
    };
    usualConsumption: number | null;
};

export type CaretakerVisitorInput = {
    id: string;
    flatLabel: string;
    name: string | null;
    purpose: VisitorPurposeInput;
    at: string;
};

export type CaretakerProblemInput = {
    id: string;
    /**
     * The start of the caretaker's own note
     */
    title: string;
    state: RequestStateInput;
    createdAt: string;
};

export type CaretakerSnapshotInput = {
    generatedAt: string;
    /**
     * The caretaker's own ticks of today
     */
    doneJobs: Array<CaretakerJobInput>;
    /**
     * Today's, newest first
     */
    visitors: Array<CaretakerVisitorInput>;
    recentVisitors: Array<{
        name: string;
        purpose: VisitorPurposeInput;
    }>;
    flats: Array<CaretakerFlatInput>;
    hasMeters: boolean;
    /**
     * Of this month and the previous one
     */
    postedMonths: Array<string>;
    /**
     * The caretaker's own, newest first
     */
    problems: Array<CaretakerProblemInput>;
};

export type WaterBlockReasonInput = 'reading_missing' | 'previous_reading_missing' | 'reading_decreased';

export type FlatReadingInput = {
    previousReading: number | null;
    reading: number | null;
    oldMeterFinal: number | null;
    newMeterFirst: number | null;
    consumption: number | null;
    flatId: string;
    flatLabel: string;
    blockId: string | null;
    blockName: string | null;
    number: string;
    archived: boolean;
    usualConsumption: number | null;
    isPossibleLeak: boolean;
    blockReason: WaterBlockReasonInput | null;
    isFrozen: boolean;
    isPreviousFrozen: boolean;
};

export type SyncItemInput = {
    clientId: string;
    capturedAt: string;
    /**
     * The generatedAt of the device's snapshot at capture
     */
    capturedAfter?: string;
    type: 'tick';
    job: CaretakerJobInput;
} | {
    clientId: string;
    capturedAt: string;
    /**
     * The generatedAt of the device's snapshot at capture
     */
    capturedAfter?: string;
    type: 'tick_undo';
    job: CaretakerJobInput;
} | {
    clientId: string;
    capturedAt: string;
    /**
     * The generatedAt of the device's snapshot at capture
     */
    capturedAfter?: string;
    type: 'visitor';
    flatId: string;
    name?: string | null;
    purpose: VisitorPurposeInput;
} | {
    clientId: string;
    capturedAt: string;
    /**
     * The generatedAt of the device's snapshot at capture
     */
    capturedAfter?: string;
    type: 'reading';
    flatId: string;
    month: string;
    reading: number;
} | {
    clientId: string;
    capturedAt: string;
    /**
     * The generatedAt of the device's snapshot at capture
     */
    capturedAfter?: string;
    type: 'problem';
    note: string;
    /**
     * The photo: an id from POST /files
     */
    fileId?: string | null;
};

export type SyncResultInput = {
    clientId: string;
    status: 'applied' | 'duplicate' | 'rejected';
    errorCode?: ErrorCodeInput;
};

export type ClaimStateInput = 'pending' | 'confirmed' | 'rejected' | 'withdrawn';

export type ClaimInput = {
    id: string;
    flatId: string;
    flatLabel: string;
    userId: string;
    userName: string | null;
    month: string;
    amount: number;
    ref: string | null;
    paidOn: string;
    state: ClaimStateInput;
    paymentId: string | null;
    rejectionReason: string | null;
    createdAt: string;
    resolvedAt: string | null;
};

export type PendingClaimInput = {
    id: string;
    flatId: string;
    flatLabel: string;
    userId: string;
    userName: string | null;
    month: string;
    amount: number;
    ref: string | null;
    paidOn: string;
    state: ClaimStateInput;
    paymentId: string | null;
    rejectionReason: string | null;
    createdAt: string;
    resolvedAt: string | null;
    /**
     * A payment of the flat was recorded after the claim
     */
    isPaidSince: boolean;
    /**
     * The ref is on a payment of the flat, so confirming fails
     */
    isRefRecorded: boolean;
    /**
     * A payment of the same flat and amount, dated within 3 days
     */
    matchingReceiptNumber: number | null;
    /**
     * Another pending claim of the flat may be for the same dues
     */
    isPossibleDuplicate: boolean;
    /**
     * It is backdated, and confirming waives a late fee
     */
    canCancelLateFee: boolean;
};

export type PendingClaimSummaryInput = {
    claimCount: number;
    amount: number;
};

export type ClaimResultInput = {
    claimId: string;
    status: 'confirmed' | 'rejected' | 'failed';
    paymentId?: string;
    errorCode?: ErrorCodeInput;
};

export type PaymentStatusInput = 'paid' | 'partial' | 'pending';

export type FlatCollectionInput = {
    flatId: string;
    flatLabel: string;
    blockName: string | null;
    ownerName: string | null;
    status: PaymentStatusInput;
    totalDueAmount: number;
    paidAmount: number;
    remainingAmount: number;
    /**
     * Unpaid dues of earlier months
     */
    arrearsAmount: number;
    lastPaymentMethod: PaymentMethodInput | null;
    lastPaidOn: string | null;
};

export type CollectionSummaryInput = {
    collectedAmount: number;
    pendingAmount: number;
    flatCount: number;
    paidFlatCount: number;
};

export type OverdueSummaryInput = {
    flatCount: number;
    amount: number;
    oldestMonth: string | null;
};

export type ContactInput = {
    userId: string;
    name: string | null;
    isAdmin: boolean;
    flatLabels: Array<string>;
    /**
     * Null unless the user has opted in with showPhone
     */
    phone: string | null;
};

export type ContractStatusInput = 'active' | 'ending' | 'ended' | 'renewed';

export type EndingContractInput = {
    id: string;
    title: string;
    endDate: string;
    /**
     * 0 on endDate, and negative after it
     */
    remainingDayCount: number;
};

export type ContractInput = {
    id: string;
    title: string;
    endDate: string;
    /**
     * 0 on endDate, and negative after it
     */
    remainingDayCount: number;
    status: ContractStatusInput;
    vendorId: string | null;
    vendorName: string | null;
    amount: number | null;
    startDate: string;
    remindDaysBefore: number;
    pendingReminderDate: string | null;
    note: string | null;
    fileId: string | null;
    renewalId: string | null;
    version: number;
};

export type MonthTotalsInput = {
    month: string;
    incomeAmount: number;
    expenseAmount: number;
};

export type FinancesInput = {
    month: string;
    incomeAmount: number;
    expenseAmount: number;
    /**
     * The current balance, whichever month is requested
     */
    corpusBalance: number;
    /**
     * The balance at the end of the requested month
     */
    closingBalance: number;
    /**
     * Six months, ending with the requested one
     */
    recentMonths: Array<MonthTotalsInput>;
};

export type MonthBalanceInput = {
    month: string;
    incomeAmount: number;
    expenseAmount: number;
    closingBalance: number;
};

export type YearlyFinancesInput = {
    openingBalance: number;
    incomeAmount: number;
    expenseAmount: number;
    closingBalance: number;
    /**
     * Newest first, within the start month and the current month
     */
    months: Array<MonthBalanceInput>;
};

export type ReportCollectionInput = {
    paidCount: number;
    partialCount: number;
    pendingCount: number;
    /**
     * The dues of the period's last month
     */
    dueAmount: number;
    /**
     * The part of dueAmount that was paid by asOfDate
     */
    paidAmount: number;
    /**
     * What the flats owed on asOfDate, for any month
     */
    outstandingAmount: number;
    advanceAmount: number;
};

/**
 * blockId limits collection and correctionCount. The rest is building-wide.
 */
export type ReportSummaryInput = {
    /**
     * The last day of the period, or today if it has not ended
     */
    asOfDate: string;
    openingBalance: number;
    incomeAmount: number;
    expenseAmount: number;
    closingBalance: number;
    incomeByKind: Array<{
        key: 'maintenance' | 'water' | 'late_fee' | 'opening_balance' | 'levy' | 'advance' | 'interest' | 'rent' | 'other';
        amount: number;
    }>;
    incomeByMethod: Array<{
        key: 'upi' | 'cash' | 'bank' | 'cheque' | 'unspecified';
        amount: number;
    }>;
    expensesByCategory: Array<{
        key: ExpenseCategoryInput;
        amount: number;
    }>;
    /**
     * Oldest first: the months of the year, or up to six that end with the month
     */
    months: Array<MonthTotalsInput>;
    collection: ReportCollectionInput;
    correctionCount: number;
};

export type StoredFileInput = {
    id: string;
    contentType: 'image/jpeg' | 'application/pdf';
    byteCount: number;
};

export type HandoverInput = {
    id: string;
    fromUserName: string | null;
    toUserName: string | null;
    createdAt: string;
    /**
     * Null unless the caller is an admin or a party
     */
    reportFileId: string | null;
};

export type HandoverSummaryInput = {
    /**
     * The date of the previous handover, or the start of the books
     */
    sinceDate: string;
    openingBalance: number;
    incomeAmount: number;
    expenseAmount: number;
    closingBalance: number;
    /**
     * All that flats owe, the current month included
     */
    arrearsAmount: number;
    advanceAmount: number;
    pendingClaimCount: number;
    openRequestCount: number;
    contractCount: number;
    vendorCount: number;
    transactionCount: number;
    changeCount: number;
    /**
     * Increases with every audited write
     */
    booksVersion: number;
};

export type AdminHomeInput = {
    month: string;
    collection: CollectionSummaryInput;
    overdue: OverdueSummaryInput;
    finances: FinancesInput;
    recentPayments: Array<PaymentInput>;
    pendingClaims: PendingClaimSummaryInput;
    endingContracts: Array<EndingContractInput>;
    hasUpiId: boolean;
    /**
     * Null unless a new building has steps left
     */
    setup: SetupProgressInput | null;
};

export type ResidentClaimInput = {
    id: string;
    flatId: string;
    flatLabel: string;
    userId: string;
    userName: string | null;
    month: string;
    amount: number;
    ref: string | null;
    paidOn: string;
    state: ClaimStateInput;
    paymentId: string | null;
    rejectionReason: string | null;
    createdAt: string;
    resolvedAt: string | null;
    canWithdraw: boolean;
};

export type ResidentFlatInput = {
    flatId: string;
    flatLabel: string;
    flatNumber: string;
    unpaidDues: Array<DueInput>;
    unpaidAmount: number;
    /**
     * The part of unpaidAmount that no pending claim covers
     */
    payableAmount: number;
    advanceAmount: number;
    /**
     * The earliest due date of unpaidDues
     */
    dueDate: string | null;
    /**
     * Pending and recently rejected claims
     */
    claims: Array<ResidentClaimInput>;
    recentPayments: Array<PaymentInput>;
};

export type ResidentHomeInput = {
    upiId: string | null;
    flats: Array<ResidentFlatInput>;
    finances: FinancesInput;
};

export type FlatFieldInput = 'number' | 'blockName' | 'ownerName' | 'ownerPhone' | 'dueAmount' | 'openingBalance';

export type FlatCellErrorInput = {
    row: number;
    column: FlatFieldInput;
    code: 'flat_missing' | 'flat_duplicate' | 'flat_similar' | 'flat_archived' | 'flat_is_date' | 'flat_is_note' | 'flat_has_details' | 'phone_damaged' | 'phone_invalid' | 'amount_invalid' | 'amount_negative' | 'amount_too_large' | 'text_too_long' | 'text_damaged';
};

export type FlatListRowInput = {
    rowNumber: number;
    /**
     * The text as it was written
     */
    cells: {
        number: string;
        blockName: string;
        ownerName: string;
        ownerPhone: string;
        dueAmount: string;
        openingBalance: string;
    };
    blockName: string | null;
    number: string;
    ownerName: string | null;
    ownerPhone: string | null;
    dueAmount: number | null;
    /**
     * Positive for arrears, negative for an advance
     */
    openingBalance: number;
    label: string;
    status: 'invalid' | 'new' | 'changed' | 'unchanged';
    /**
     * The flat's values before the import
     */
    stored: {
        blockName: string | null;
        number: string;
        ownerName: string | null;
        ownerPhone: string | null;
        dueAmount: number | null;
        /**
         * Positive for arrears, negative for an advance
         */
        openingBalance: number;
    } | null;
    errors: Array<FlatCellErrorInput>;
};

export type ColumnQuestionInput = {
    field: FlatFieldInput;
    options: Array<{
        columnIndex: number;
        title: string;
        samples: Array<string>;
    }>;
};

export type FlatListPreviewInput = {
    rows: Array<FlatListRowInput>;
    /**
     * `rows` is empty until the query answers each
     */
    questions: Array<ColumnQuestionInput>;
    unreadColumns: Array<string>;
    unreadSheets: Array<string>;
};

export type IncomeCategoryInput = 'interest' | 'rent' | 'other';

export type IncomeEntryInput = {
    id: string;
    category: IncomeCategoryInput;
    amount: number;
    date: string;
    method: PaymentMethodInput | null;
    note: string | null;
    deleted: boolean;
    version: number;
};

export type BankDecisionInput = {
    type: 'payment';
    flatId: string;
} | {
    type: 'income';
    category: IncomeCategoryInput;
} | {
    type: 'expense';
    category: ExpenseCategoryInput;
} | {
    type: 'ignore';
};

export type BankStatementRowInput = {
    rowNumber: number;
    date: string;
    /**
     * Negative for a debit
     */
    amount: number;
    method: PaymentMethodInput;
    ref: string | null;
    description: string | '';
    /**
     * Unique in a statement, and equal in overlapping ones
     */
    fingerprint: string;
    balanceFingerprint: string | null;
    status: 'suggested' | 'unmatched' | 'recorded';
    reason: 'confirmed_before' | 'ignored_before' | 'before_start_month' | 'payment_reference' | 'payment_details' | 'expense_details' | 'income_details' | 'claim_reference' | 'claim_details' | 'flat_in_remark' | 'known_payer' | 'owner_name' | 'category_keyword' | 'several_flats' | 'similar_payment' | 'similar_record' | 'reversed' | 'amount_differs' | 'record_deleted' | 'future_date' | 'cash_deposit' | 'cash_withdrawal' | 'unknown_payer' | 'unknown_expense';
    suggestedMatch: BankDecisionInput | null;
    /**
     * The flats that the reason refers to
     */
    flatLabels: Array<string>;
    /**
     * The matching record, if it was not created from a statement
     */
    matchedRecordId: string | null;
    /**
     * For similar_payment and similar_record
     */
    similarRecordDate: string | null;
};

export type BankStatementPreviewInput = {
    /**
     * Oldest first
     */
    rows: Array<BankStatementRowInput>;
    /**
     * The flats that a credit can be assigned to
     */
    flats: Array<{
        id: string;
        label: string;
        ownerName: string | null;
    }>;
    creditAmount: number;
    debitAmount: number;
    closingBalance: number | null;
    /**
     * The first row whose balance disagrees
     */
    balanceMismatch: {
        rowNumber: number;
        expectedBalance: number;
        statedBalance: number;
    } | null;
    unreadSheets: Array<string>;
};

export type BankConfirmationResultInput = {
    fingerprint: string;
    status: 'recorded' | 'already_recorded' | 'ignored' | 'failed';
    errorCode?: ErrorCodeInput;
};

export type LevyInput = {
    id: string;
    name: string;
    amount: number;
    dueDate: string;
    /**
     * The sum of its unwaived dues
     */
    raisedAmount: number;
    collectedAmount: number;
    /**
     * The number of its unwaived dues
     */
    flatCount: number;
    paidFlatCount: number;
};

export type LevyFlatInput = {
    dueId: string;
    flatId: string;
    flatLabel: string;
    ownerName: string | null;
    amount: number;
    paidAmount: number;
    remainingAmount: number;
    waived: boolean;
};

export type LevyDetailInput = {
    id: string;
    name: string;
    amount: number;
    dueDate: string;
    /**
     * The sum of its unwaived dues
     */
    raisedAmount: number;
    collectedAmount: number;
    /**
     * The number of its unwaived dues
     */
    flatCount: number;
    paidFlatCount: number;
    flats: Array<LevyFlatInput>;
};

export type NotificationTargetInput = 'announcement' | 'claims' | 'contract' | 'dues' | 'home' | 'payment' | 'request' | 'split' | 'visitors' | 'water';

export type NotificationInput = {
    id: number;
    buildingId: string;
    buildingName: string;
    title: string;
    body: string;
    target: NotificationTargetInput;
    targetId: string | null;
    createdAt: string;
    readAt: string | null;
};

export type FlatOpeningBalanceInput = {
    flatId: string;
    /**
     * Positive for arrears, negative for an advance, 0 for neither
     */
    amount: number;
    flatLabel: string;
    blockName: string | null;
    ownerName: string | null;
};

export type UnpaidFlatInput = {
    flatId: string;
    flatLabel: string;
    ownerName: string | null;
    /**
     * Excludes dues whose date is in a later month
     */
    unpaidAmount: number;
    /**
     * Paid toward dues whose date is in a later month
     */
    prepaidAmount: number;
    /**
     * The part of unpaidAmount that is past its due date
     */
    overdueAmount: number;
    oldestDueDate: string;
    overdueDayCount: number;
    /**
     * An owner or tenant has joined
     */
    hasResident: boolean;
    /**
     * Pending claims cover unpaidAmount less prepaidAmount
     */
    isCoveredByClaims: boolean;
};

export type RepricingPreviewInput = {
    /**
     * The months with a repriced due, oldest first
     */
    months: Array<string>;
    /**
     * The dues that keep an amount set by an admin
     */
    keptDueCount: number;
};

export type ScheduledRateInput = {
    effectiveMonth: string;
    amount: number | null;
};

export type FlatRateInput = {
    flatId: string;
    flatLabel: string;
    blockName: string | null;
    ownerName: string | null;
    /**
     * The flat's rate in the current month
     */
    currentAmount: number;
    /**
     * The flat's own rate in the next month
     */
    ownAmount: number | null;
    /**
     * The rates that start after the current month, earliest first
     */
    scheduledRates: Array<ScheduledRateInput>;
};

export type ReminderResultInput = {
    flatId: string;
    status: 'reminded' | 'failed';
    errorCode?: ErrorCodeInput;
};

export type SettingsInput = {
    name: string;
    upiId: string | null;
    dueAmount: number;
    corpusOpening: number;
    lateFeeEnabled: boolean;
    lateFee: number;
    dueDay: number;
    reminderStartDay: number;
    reminderEveryDays: number;
    /**
     * The first month of dueAmount
     */
    effectiveMonth: string;
    /**
     * The latest month from which a new rate can apply
     */
    maxEffectiveMonth: string;
    /**
     * The building's rate in the current month
     */
    currentDueAmount: number;
    /**
     * The rates that start after the current month, earliest first
     */
    scheduledRates: Array<ScheduledRateInput>;
    nextLateFeeDate: string | null;
};

export type SchedulePreviewInput = {
    month: string;
    dueDate: string;
    reminderDates: Array<string>;
};

export type EqualSharesInput = {
    shareAmount: number;
    lastShareAmount: number;
};

export type SplitParticipantInput = {
    userId: string;
    name: string | null;
    flatLabels: Array<string>;
    hasLeft: boolean;
};

export type SplitShareInput = {
    userId: string;
    name: string | null;
    flatLabels: Array<string>;
    hasLeft: boolean;
    amount: number;
    settled: boolean;
    canSettle: boolean;
};

export type SplitMethodInput = 'equal' | 'custom';

export type SplitInput = {
    id: string;
    title: string;
    total: number;
    method: SplitMethodInput;
    createdBy: string;
    creatorName: string | null;
    isCreator: boolean;
    createdAt: string;
    myShare: {
        amount: number;
        settled: boolean;
    } | null;
    unsettledAmount: number;
    version: number;
};

export type SplitDetailInput = {
    id: string;
    title: string;
    total: number;
    method: SplitMethodInput;
    createdBy: string;
    creatorName: string | null;
    isCreator: boolean;
    createdAt: string;
    myShare: {
        amount: number;
        settled: boolean;
    } | null;
    unsettledAmount: number;
    version: number;
    hasCreatorLeft: boolean;
    /**
     * A share other than the creator's is settled
     */
    isLocked: boolean;
    shares: Array<SplitShareInput>;
};

export type SplitTotalsInput = {
    payableAmount: number;
    receivableAmount: number;
};

export type StatementEntryInput = {
    month: string;
    kind: 'maintenance' | 'water' | 'late_fee' | 'opening_balance' | 'levy' | 'payment' | 'opening_advance' | 'brought_forward';
    levyName: string | null;
    waterUsage: {
        /**
         * The month in which the water was used
         */
        month: string;
        /**
         * Null if the building had no meters
         */
        consumption: number | null;
    } | null;
    /**
     * The id of the due or payment; for brought_forward, of the flat
     */
    id: string;
    date: string;
    amount: number;
    /**
     * A waived due or a deleted payment
     */
    isCancelled: boolean;
    previousBalance: number;
    /**
     * What the flat owes after this entry; negative for an advance
     */
    balance: number;
    method: PaymentMethodInput | null;
    receiptNumber: number | null;
};

export type VendorInput = {
    id: string;
    name: string;
    trade: string;
    phone: string | null;
    archived: boolean;
    version: number;
};

export type WaterShareInput = {
    previousReading: number | null;
    reading: number | null;
    oldMeterFinal: number | null;
    newMeterFirst: number | null;
    consumption: number | null;
    flatId: string;
    flatLabel: string;
    amount: number;
};

export type WaterPreviewInput = {
    shares: Array<{
        previousReading: number | null;
        reading: number | null;
        oldMeterFinal: number | null;
        newMeterFirst: number | null;
        consumption: number | null;
        flatId: string;
        flatLabel: string;
        amount: number;
        isPossibleLeak: boolean;
    }>;
    blockedFlats: Array<{
        flatId: string;
        flatLabel: string;
        reason: WaterBlockReasonInput;
    }>;
    totalConsumption: number | null;
    dueDate: string;
    previewHash: string;
};

export type WaterBillInput = {
    id: string;
    month: string;
    billingMonth: string;
    dueDate: string;
    totalCost: number;
    totalConsumption: number | null;
    flatCount: number;
    reversed: boolean;
    postedAt: string;
    postedByName: string | null;
};

export type WaterBillDetailInput = {
    id: string;
    month: string;
    billingMonth: string;
    dueDate: string;
    totalCost: number;
    totalConsumption: number | null;
    flatCount: number;
    reversed: boolean;
    postedAt: string;
    postedByName: string | null;
    shares: Array<WaterShareInput>;
};

export type FlatWaterShareInput = {
    previousReading: number | null;
    reading: number | null;
    oldMeterFinal: number | null;
    newMeterFirst: number | null;
    consumption: number | null;
    amount: number;
    bill: {
        id: string;
        month: string;
        billingMonth: string;
        dueDate: string;
        totalCost: number;
        totalConsumption: number | null;
        flatCount: number;
        reversed: boolean;
        postedAt: string;
    };
    due: {
        amount: number;
        remainingAmount: number;
        waived: boolean;
    } | null;
};

export type WaterMonthInput = {
    hasMeters: boolean;
    month: string;
    expenseAmount: number;
    expenseCount: number;
    bill: WaterBillInput | null;
    flats: Array<FlatReadingInput>;
};

export type ErrorCode = 'validation_failed' | 'payload_too_large' | 'unauthenticated' | 'forbidden' | 'not_found' | 'rate_limited' | 'version_conflict' | 'record_duplicate' | 'idempotency_key_reused' | 'internal_error' | 'sms_code_invalid' | 'sms_resend_too_soon' | 'sms_delivery_failed' | 'phone_locked' | 'join_code_invalid' | 'start_month_out_of_range' | 'flat_limit_exceeded' | 'flat_number_duplicate' | 'flat_archived' | 'block_limit_exceeded' | 'block_name_duplicate' | 'month_out_of_range' | 'date_in_future' | 'date_before_start_month' | 'reference_duplicate' | 'balance_changed' | 'payment_deleted' | 'file_type_unsupported' | 'file_damaged' | 'file_too_large' | 'image_too_large' | 'file_storage_failed' | 'last_admin' | 'handover_required' | 'member_is_caretaker' | 'invitee_is_caretaker' | 'invitee_is_resident' | 'invitee_is_owner' | 'claim_confirmed' | 'claim_rejected' | 'claim_withdrawn' | 'claim_reference_recorded' | 'effective_month_out_of_range' | 'rate_already_started' | 'levy_without_flats' | 'reminder_nothing_due' | 'reminder_claim_pending' | 'reminder_no_resident' | 'expense_deleted' | 'expense_already_repeated' | 'income_deleted' | 'contract_dates_invalid' | 'contract_already_renewed' | 'request_cost_required' | 'split_unbalanced' | 'split_total_too_small' | 'split_participant_invalid' | 'split_locked' | 'caretaker_flat_missing' | 'caretaker_photo_missing' | 'import_file_pdf' | 'import_file_protected' | 'import_file_unreadable' | 'import_file_empty' | 'import_row_limit_exceeded' | 'import_size_limit_exceeded' | 'import_timed_out' | 'import_row_misaligned' | 'import_row_invalid' | 'statement_header_missing' | 'statement_date_invalid' | 'statement_amount_invalid' | 'statement_direction_unknown' | 'statement_reference_recorded' | 'statement_similar_payment' | 'report_period_out_of_range' | 'document_timed_out' | 'handover_to_self' | 'handover_books_changed' | 'reading_frozen' | 'reading_month_invalid' | 'reading_superseded' | 'water_bill_blocked' | 'water_bill_exists' | 'water_bill_reversed' | 'water_flats_missing' | 'water_preview_stale';

export type ErrorResponse = {
    code: ErrorCode;
    message: string;
    details?: {
        [key: string]: string | number;
    };
};

export type AnnouncementSummary = {
    id: string;
    title: string;
    pinned: boolean;
    isUnread: boolean;
    authorName: string | null;
    createdAt: string;
    excerpt: string;
};

export type Announcement = {
    id: string;
    title: string;
    pinned: boolean;
    isUnread: boolean;
    authorName: string | null;
    createdAt: string;
    body: string;
    editedAt: string | null;
    version: number;
};

export type LatestAnnouncement = {
    announcement: AnnouncementSummary | null;
};

export type AuditEntity = 'payment' | 'expense' | 'income' | 'due' | 'rate' | 'levy' | 'reading' | 'water_bill' | 'settings' | 'flat' | 'membership' | 'contract' | 'vendor';

export type AuditSnapshot = {
    [key: string]: string | number | boolean | null;
};

export type AuditEntry = {
    id: number;
    entity: AuditEntity;
    entityId: string;
    action: 'create' | 'update' | 'delete';
    byUser: string | null;
    byUserName: string | null;
    flatLabel: string | null;
    /**
     * The subject of a membership entry
     */
    memberName: string | null;
    at: string;
    before: AuditSnapshot | null;
    after: AuditSnapshot | null;
};

export type AuditGroup = {
    newestEntry: AuditEntry;
    oldestEntryId: number;
    entryCount: number;
    /**
     * The sum of the records' amounts; 0 if they have none
     */
    totalAmount: number;
};

export type AuditActor = {
    id: string;
    name: string | null;
};

export type Language = 'te' | 'hi' | 'en';

export type Profile = {
    id: string;
    name: string | null;
    email: string | null;
    showPhone: boolean;
    language: Language;
};

export type TokenPair = {
    sessionToken: string;
    refreshToken: string;
};

export type JoinCodeRole = 'owner' | 'tenant' | 'caretaker';

export type JoinCode = {
    code: string;
    expiresAt: string;
};

export type Invite = {
    code: string;
    expiresAt: string;
    id: string;
    flatId: string | null;
    phone: string;
    isExpired: boolean;
};

export type BuildingMember = {
    userId: string;
    /**
     * Null until the user has filled in their profile
     */
    name: string | null;
    phone: string;
    joinedAt: string;
    role: 'admin' | 'resident' | 'caretaker';
    flats: Array<{
        id: string;
        label: string;
        role: 'owner' | 'tenant';
    }>;
};

export type FlatResident = {
    userId: string;
    /**
     * Null until the user has filled in their profile
     */
    name: string | null;
    phone: string;
    joinedAt: string;
    flatId: string;
    role: 'owner' | 'tenant';
    /**
     * An owner who was invited in addition to the listed number
     */
    isCoOwner: boolean;
    /**
     * An owner whose number was replaced on the flat list
     */
    isUnlistedOwner: boolean;
};

export type MemberList = {
    items: Array<BuildingMember>;
    caretakerInvites: Array<Invite>;
};

export type TenantList = {
    items: Array<FlatResident>;
    invites: Array<Invite>;
};

/**
 * Why ownerPhone changes. new_owner hides the flat's earlier records from the new number, and is the default if the flat has a listed number or has had another owner as a member.
 */
export type OwnerChange = 'new_owner' | 'corrected_number';

export type Flat = {
    id: string;
    blockId: string | null;
    blockName: string | null;
    number: string;
    label: string;
    ownerName: string | null;
    ownerPhone: string | null;
    startMonth: string;
    archived: boolean;
};

export type FlatDetail = {
    id: string;
    blockId: string | null;
    blockName: string | null;
    number: string;
    label: string;
    ownerName: string | null;
    ownerPhone: string | null;
    startMonth: string;
    archived: boolean;
    /**
     * Removal archives the flat instead of deleting it
     */
    hasHistory: boolean;
    /**
     * The listed number belongs to an active owner
     */
    hasOwnerJoined: boolean;
    /**
     * Null when no code can be redeemed
     */
    ownerCode: JoinCode | null;
    residents: Array<FlatResident>;
};

export type Household = {
    id: string;
    blockId: string | null;
    blockName: string | null;
    number: string;
    label: string;
    ownerName: string | null;
    ownerPhone: string | null;
    startMonth: string;
    archived: boolean;
    residents: Array<FlatResident>;
    ownerInvites: Array<Invite>;
    /**
     * The listed owner joined, then left or was removed
     */
    hasListedOwnerLeft: boolean;
};

export type Block = {
    id: string;
    name: string;
    archived: boolean;
    /**
     * Excludes archived flats
     */
    flatCount: number;
};

export type MemberFlat = {
    id: string;
    label: string;
    role: 'owner' | 'tenant';
};

export type BuildingRole = 'admin' | 'resident' | 'caretaker';

export type Building = {
    id: string;
    name: string;
    startMonth: string;
    role: BuildingRole;
    /**
     * The flats that the user owns or rents
     */
    flats: Array<MemberFlat>;
};

export type SetupProgress = {
    hasUpiId: boolean;
    /**
     * A second user is an owner or an admin
     */
    hasJoinedOwner: boolean;
    hasJoinedCaretaker: boolean;
};

export type CaretakerJob = 'sweeping' | 'water_tank' | 'dustbins' | 'plants' | 'tank_cleaning';

export type JobTick = {
    job: CaretakerJob;
    date: string;
    byUser: string;
    byUserName: string | null;
    at: string;
};

export type JobDay = {
    date: string;
    /**
     * Distinct jobs that have a tick
     */
    jobCount: number;
};

export type DueKind = 'maintenance' | 'water' | 'late_fee' | 'opening_balance' | 'levy';

export type Due = {
    id: string;
    flatId: string;
    month: string;
    kind: DueKind;
    levyName: string | null;
    waterUsage: {
        /**
         * The month in which the water was used
         */
        month: string;
        /**
         * Null if the building had no meters
         */
        consumption: number | null;
    } | null;
    amount: number;
    paidAmount: number;
    remainingAmount: number;
    waived: boolean;
    dueDate: string;
    version: number;
};

export type FlatBalance = {
    flatId: string;
    flatLabel: string;
    ownerName: string | null;
    unpaidDues: Array<Due>;
    unpaidAmount: number;
    advanceAmount: number;
};

export type PaymentMethod = 'upi' | 'cash' | 'bank' | 'cheque';

export type BulkPaymentResult = {
    flatId: string;
    status: 'recorded' | 'failed';
    paymentId?: string;
    errorCode?: ErrorCode;
};

export type Payment = {
    id: string;
    flatId: string;
    flatLabel: string;
    month: string;
    amount: number;
    advanceAmount: number;
    /**
     * The months of the dues that it is allocated to
     */
    coveredMonths: Array<string>;
    /**
     * Null for an opening advance
     */
    method: PaymentMethod | null;
    ref: string | null;
    paidOn: string;
    /**
     * Null for an opening advance
     */
    receiptNumber: number | null;
    deleted: boolean;
    deletionReason: string | null;
    version: number;
};

export type CoveredDue = {
    dueId: string;
    month: string;
    kind: DueKind;
    levyName: string | null;
    waterUsage: {
        /**
         * The month in which the water was used
         */
        month: string;
        /**
         * Null if the building had no meters
         */
        consumption: number | null;
    } | null;
    amount: number;
};

export type PaymentDetail = {
    id: string;
    flatId: string;
    flatLabel: string;
    month: string;
    amount: number;
    advanceAmount: number;
    /**
     * The months of the dues that it is allocated to
     */
    coveredMonths: Array<string>;
    method: PaymentMethod;
    ref: string | null;
    paidOn: string;
    receiptNumber: number;
    deleted: boolean;
    deletionReason: string | null;
    version: number;
    coveredDues: Array<CoveredDue>;
};

export type PaymentPreview = {
    clearedMonths: Array<string>;
    unpaidAmount: number;
    advanceAmount: number;
    /**
     * The late fees that a payment dated paidOn cancels
     */
    waivedLateFee: number;
};

export type ExpenseCategory = 'salary' | 'electricity' | 'repair' | 'amc' | 'water' | 'other';

export type BulkExpenseResult = {
    status: 'recorded' | 'failed';
    expenseId?: string;
    errorCode?: ErrorCode;
};

export type Expense = {
    id: string;
    category: ExpenseCategory;
    amount: number;
    date: string;
    vendorId: string | null;
    vendorName: string | null;
    method: PaymentMethod | null;
    note: string | null;
    fileId: string | null;
    repeatedFromId: string | null;
    deleted: boolean;
    version: number;
};

export type ExpenseDetail = {
    id: string;
    category: ExpenseCategory;
    amount: number;
    date: string;
    vendorId: string | null;
    vendorName: string | null;
    method: PaymentMethod | null;
    note: string | null;
    fileId: string | null;
    repeatedFromId: string | null;
    deleted: boolean;
    version: number;
    request: {
        id: string;
        title: string;
        source: 'resident' | 'caretaker';
    } | null;
};

export type ExpenseCategoryTotal = {
    category: ExpenseCategory;
    amount: number;
    expenseCount: number;
};

export type ExpenseSummary = {
    totalAmount: number;
    expenseCount: number;
    deletedCount: number;
    /**
     * Largest amount first
     */
    categories: Array<ExpenseCategoryTotal>;
};

export type RepeatStatus = 'regular' | 'occasional' | 'similar_recorded' | 'repeated';

export type RepeatCandidate = {
    expense: Expense;
    status: RepeatStatus;
    suggestedDate: string;
};

export type RequestState = 'open' | 'in_progress' | 'done' | 'closed';

export type RequestSource = 'resident' | 'caretaker';

export type MaintenanceRequest = {
    id: string;
    flatId: string | null;
    flatLabel: string | null;
    source: RequestSource;
    raisedBy: string;
    authorName: string | null;
    title: string;
    description: string | null;
    fileId: string | null;
    state: RequestState;
    vendor: {
        id: string;
        name: string;
        trade: string;
        phone: string | null;
    } | null;
    cost: number | null;
    expense: {
        id: string;
        version: number;
    } | null;
    createdAt: string;
    version: number;
};

export type RequestEvent = {
    id: number;
    kind: 'raised' | 'state_changed' | 'updated';
    state: RequestState;
    note: string | null;
    vendorName: string | null;
    cost: number | null;
    actorName: string | null;
    at: string;
};

export type RequestDetail = {
    id: string;
    flatId: string | null;
    flatLabel: string | null;
    source: RequestSource;
    raisedBy: string;
    authorName: string | null;
    title: string;
    description: string | null;
    fileId: string | null;
    state: RequestState;
    vendor: {
        id: string;
        name: string;
        trade: string;
        phone: string | null;
    } | null;
    cost: number | null;
    expense: {
        id: string;
        version: number;
    } | null;
    createdAt: string;
    version: number;
    /**
     * Newest first
     */
    events: Array<RequestEvent>;
};

export type RequestCounts = {
    open: number;
    in_progress: number;
    done: number;
    closed: number;
};

export type VisitorPurpose = 'delivery' | 'guest' | 'house_help' | 'repair' | 'cab' | 'other';

export type Visitor = {
    id: string;
    flatId: string;
    flatLabel: string;
    name: string | null;
    purpose: VisitorPurpose;
    at: string;
};

export type CaretakerFlat = {
    id: string;
    label: string;
    blockName: string | null;
    startMonth: string;
    /**
     * By month, for the last three months
     */
    readings: {
        [key: string]: number;
    };
    usualConsumption: number | null;
};

export type CaretakerVisitor = {
    id: string;
    flatLabel: string;
    name: string | null;
    purpose: VisitorPurpose;
    at: string;
};

export type CaretakerProblem = {
    id: string;
    /**
     * The start of the caretaker's own note
     */
    title: string;
    state: RequestState;
    createdAt: string;
};

export type CaretakerSnapshot = {
    generatedAt: string;
    /**
     * The caretaker's own ticks of today
     */
    doneJobs: Array<CaretakerJob>;
    /**
     * Today's, newest first
     */
    visitors: Array<CaretakerVisitor>;
    recentVisitors: Array<{
        name: string;
        purpose: VisitorPurpose;
    }>;
    flats: Array<CaretakerFlat>;
    hasMeters: boolean;
    /**
     * Of this month and the previous one
     */
    postedMonths: Array<string>;
    /**
     * The caretaker's own, newest first
     */
    problems: Array<CaretakerProblem>;
};

export type WaterBlockReason = 'reading_missing' | 'previous_reading_missing' | 'reading_decreased';

export type FlatReading = {
    previousReading: number | null;
    reading: number | null;
    oldMeterFinal: number | null;
    newMeterFirst: number | null;
    consumption: number | null;
    flatId: string;
    flatLabel: string;
    blockId: string | null;
    blockName: string | null;
    number: string;
    archived: boolean;
    usualConsumption: number | null;
    isPossibleLeak: boolean;
    blockReason: WaterBlockReason | null;
    isFrozen: boolean;
    isPreviousFrozen: boolean;
};

export type SyncItem = {
    clientId: string;
    capturedAt: string;
    /**
     * The generatedAt of the device's snapshot at capture
     */
    capturedAfter?: string;
    type: 'tick';
    job: CaretakerJob;
} | {
    clientId: string;
    capturedAt: string;
    /**
     * The generatedAt of the device's snapshot at capture
     */
    capturedAfter?: string;
    type: 'tick_undo';
    job: CaretakerJob;
} | {
    clientId: string;
    capturedAt: string;
    /**
     * The generatedAt of the device's snapshot at capture
     */
    capturedAfter?: string;
    type: 'visitor';
    flatId: string;
    name?: string | null;
    purpose: VisitorPurpose;
} | {
    clientId: string;
    capturedAt: string;
    /**
     * The generatedAt of the device's snapshot at capture
     */
    capturedAfter?: string;
    type: 'reading';
    flatId: string;
    month: string;
    reading: number;
} | {
    clientId: string;
    capturedAt: string;
    /**
     * The generatedAt of the device's snapshot at capture
     */
    capturedAfter?: string;
    type: 'problem';
    note: string;
    /**
     * The photo: an id from POST /files
     */
    fileId?: string | null;
};

export type SyncResult = {
    clientId: string;
    status: 'applied' | 'duplicate' | 'rejected';
    errorCode?: ErrorCode;
};

export type ClaimState = 'pending' | 'confirmed' | 'rejected' | 'withdrawn';

export type Claim = {
    id: string;
    flatId: string;
    flatLabel: string;
    userId: string;
    userName: string | null;
    month: string;
    amount: number;
    ref: string | null;
    paidOn: string;
    state: ClaimState;
    paymentId: string | null;
    rejectionReason: string | null;
    createdAt: string;
    resolvedAt: string | null;
};

export type PendingClaim = {
    id: string;
    flatId: string;
    flatLabel: string;
    userId: string;
    userName: string | null;
    month: string;
    amount: number;
    ref: string | null;
    paidOn: string;
    state: ClaimState;
    paymentId: string | null;
    rejectionReason: string | null;
    createdAt: string;
    resolvedAt: string | null;
    /**
     * A payment of the flat was recorded after the claim
     */
    isPaidSince: boolean;
    /**
     * The ref is on a payment of the flat, so confirming fails
     */
    isRefRecorded: boolean;
    /**
     * A payment of the same flat and amount, dated within 3 days
     */
    matchingReceiptNumber: number | null;
    /**
     * Another pending claim of the flat may be for the same dues
     */
    isPossibleDuplicate: boolean;
    /**
     * It is backdated, and confirming waives a late fee
     */
    canCancelLateFee: boolean;
};

export type PendingClaimSummary = {
    claimCount: number;
    amount: number;
};

export type ClaimResult = {
    claimId: string;
    status: 'confirmed' | 'rejected' | 'failed';
    paymentId?: string;
    errorCode?: ErrorCode;
};

export type PaymentStatus = 'paid' | 'partial' | 'pending';

export type FlatCollection = {
    flatId: string;
    flatLabel: string;
    blockName: string | null;
    ownerName: string | null;
    status: PaymentStatus;
    totalDueAmount: number;
    paidAmount: number;
    remainingAmount: number;
    /**
     * Unpaid dues of earlier months
     */
    arrearsAmount: number;
    lastPaymentMethod: PaymentMethod | null;
    lastPaidOn: string | null;
};

export type CollectionSummary = {
    collectedAmount: number;
    pendingAmount: number;
    flatCount: number;
    paidFlatCount: number;
};

export type OverdueSummary = {
    flatCount: number;
    amount: number;
    oldestMonth: string | null;
};

export type Contact = {
    userId: string;
    name: string | null;
    isAdmin: boolean;
    flatLabels: Array<string>;
    /**
     * Null unless the user has opted in with showPhone
     */
    phone: string | null;
};

export type ContractStatus = 'active' | 'ending' | 'ended' | 'renewed';

export type EndingContract = {
    id: string;
    title: string;
    endDate: string;
    /**
     * 0 on endDate, and negative after it
     */
    remainingDayCount: number;
};

export type Contract = {
    id: string;
    title: string;
    endDate: string;
    /**
     * 0 on endDate, and negative after it
     */
    remainingDayCount: number;
    status: ContractStatus;
    vendorId: string | null;
    vendorName: string | null;
    amount: number | null;
    startDate: string;
    remindDaysBefore: number;
    pendingReminderDate: string | null;
    note: string | null;
    fileId: string | null;
    renewalId: string | null;
    version: number;
};

export type MonthTotals = {
    month: string;
    incomeAmount: number;
    expenseAmount: number;
};

export type Finances = {
    month: string;
    incomeAmount: number;
    expenseAmount: number;
    /**
     * The current balance, whichever month is requested
     */
    corpusBalance: number;
    /**
     * The balance at the end of the requested month
     */
    closingBalance: number;
    /**
     * Six months, ending with the requested one
     */
    recentMonths: Array<MonthTotals>;
};

export type MonthBalance = {
    month: string;
    incomeAmount: number;
    expenseAmount: number;
    closingBalance: number;
};

export type YearlyFinances = {
    openingBalance: number;
    incomeAmount: number;
    expenseAmount: number;
    closingBalance: number;
    /**
     * Newest first, within the start month and the current month
     */
    months: Array<MonthBalance>;
};

export type ReportCollection = {
    paidCount: number;
    partialCount: number;
    pendingCount: number;
    /**
     * The dues of the period's last month
     */
    dueAmount: number;
    /**
     * The part of dueAmount that was paid by asOfDate
     */
    paidAmount: number;
    /**
     * What the flats owed on asOfDate, for any month
     */
    outstandingAmount: number;
    advanceAmount: number;
};

/**
 * blockId limits collection and correctionCount. The rest is building-wide.
 */
export type ReportSummary = {
    /**
     * The last day of the period, or today if it has not ended
     */
    asOfDate: string;
    openingBalance: number;
    incomeAmount: number;
    expenseAmount: number;
    closingBalance: number;
    incomeByKind: Array<{
        key: 'maintenance' | 'water' | 'late_fee' | 'opening_balance' | 'levy' | 'advance' | 'interest' | 'rent' | 'other';
        amount: number;
    }>;
    incomeByMethod: Array<{
        key: 'upi' | 'cash' | 'bank' | 'cheque' | 'unspecified';
        amount: number;
    }>;
    expensesByCategory: Array<{
        key: ExpenseCategory;
        amount: number;
    }>;
    /**
     * Oldest first: the months of the year, or up to six that end with the month
     */
    months: Array<MonthTotals>;
    collection: ReportCollection;
    correctionCount: number;
};

export type StoredFile = {
    id: string;
    contentType: 'image/jpeg' | 'application/pdf';
    byteCount: number;
};

export type Handover = {
    id: string;
    fromUserName: string | null;
    toUserName: string | null;
    createdAt: string;
    /**
     * Null unless the caller is an admin or a party
     */
    reportFileId: string | null;
};

export type HandoverSummary = {
    /**
     * The date of the previous handover, or the start of the books
     */
    sinceDate: string;
    openingBalance: number;
    incomeAmount: number;
    expenseAmount: number;
    closingBalance: number;
    /**
     * All that flats owe, the current month included
     */
    arrearsAmount: number;
    advanceAmount: number;
    pendingClaimCount: number;
    openRequestCount: number;
    contractCount: number;
    vendorCount: number;
    transactionCount: number;
    changeCount: number;
    /**
     * Increases with every audited write
     */
    booksVersion: number;
};

export type AdminHome = {
    month: string;
    collection: CollectionSummary;
    overdue: OverdueSummary;
    finances: Finances;
    recentPayments: Array<Payment>;
    pendingClaims: PendingClaimSummary;
    endingContracts: Array<EndingContract>;
    hasUpiId: boolean;
    /**
     * Null unless a new building has steps left
     */
    setup: SetupProgress | null;
};

export type ResidentClaim = {
    id: string;
    flatId: string;
    flatLabel: string;
    userId: string;
    userName: string | null;
    month: string;
    amount: number;
    ref: string | null;
    paidOn: string;
    state: ClaimState;
    paymentId: string | null;
    rejectionReason: string | null;
    createdAt: string;
    resolvedAt: string | null;
    canWithdraw: boolean;
};

export type ResidentFlat = {
    flatId: string;
    flatLabel: string;
    flatNumber: string;
    unpaidDues: Array<Due>;
    unpaidAmount: number;
    /**
     * The part of unpaidAmount that no pending claim covers
     */
    payableAmount: number;
    advanceAmount: number;
    /**
     * The earliest due date of unpaidDues
     */
    dueDate: string | null;
    /**
     * Pending and recently rejected claims
     */
    claims: Array<ResidentClaim>;
    recentPayments: Array<Payment>;
};

export type ResidentHome = {
    upiId: string | null;
    flats: Array<ResidentFlat>;
    finances: Finances;
};

export type FlatField = 'number' | 'blockName' | 'ownerName' | 'ownerPhone' | 'dueAmount' | 'openingBalance';

export type FlatCellError = {
    row: number;
    column: FlatField;
    code: 'flat_missing' | 'flat_duplicate' | 'flat_similar' | 'flat_archived' | 'flat_is_date' | 'flat_is_note' | 'flat_has_details' | 'phone_damaged' | 'phone_invalid' | 'amount_invalid' | 'amount_negative' | 'amount_too_large' | 'text_too_long' | 'text_damaged';
};

export type FlatListRow = {
    rowNumber: number;
    /**
     * The text as it was written
     */
    cells: {
        number: string;
        blockName: string;
        ownerName: string;
        ownerPhone: string;
        dueAmount: string;
        openingBalance: string;
    };
    blockName: string | null;
    number: string;
    ownerName: string | null;
    ownerPhone: string | null;
    dueAmount: number | null;
    /**
     * Positive for arrears, negative for an advance
     */
    openingBalance: number;
    label: string;
    status: 'invalid' | 'new' | 'changed' | 'unchanged';
    /**
     * The flat's values before the import
     */
    stored: {
        blockName: string | null;
        number: string;
        ownerName: string | null;
        ownerPhone: string | null;
        dueAmount: number | null;
        /**
         * Positive for arrears, negative for an advance
         */
        openingBalance: number;
    } | null;
    errors: Array<FlatCellError>;
};

export type ColumnQuestion = {
    field: FlatField;
    options: Array<{
        columnIndex: number;
        title: string;
        samples: Array<string>;
    }>;
};

export type FlatListPreview = {
    rows: Array<FlatListRow>;
    /**
     * `rows` is empty until the query answers each
     */
    questions: Array<ColumnQuestion>;
    unreadColumns: Array<string>;
    unreadSheets: Array<string>;
};

export type IncomeCategory = 'interest' | 'rent' | 'other';

export type IncomeEntry = {
    id: string;
    category: IncomeCategory;
    amount: number;
    date: string;
    method: PaymentMethod | null;
    note: string | null;
    deleted: boolean;
    version: number;
};

export type BankDecision = {
    type: 'payment';
    flatId: string;
} | {
    type: 'income';
    category: IncomeCategory;
} | {
    type: 'expense';
    category: ExpenseCategory;
} | {
    type: 'ignore';
};

export type BankStatementRow = {
    rowNumber: number;
    date: string;
    /**
     * Negative for a debit
     */
    amount: number;
    method: PaymentMethod;
    ref: string | null;
    description: string | '';
    /**
     * Unique in a statement, and equal in overlapping ones
     */
    fingerprint: string;
    balanceFingerprint: string | null;
    status: 'suggested' | 'unmatched' | 'recorded';
    reason: 'confirmed_before' | 'ignored_before' | 'before_start_month' | 'payment_reference' | 'payment_details' | 'expense_details' | 'income_details' | 'claim_reference' | 'claim_details' | 'flat_in_remark' | 'known_payer' | 'owner_name' | 'category_keyword' | 'several_flats' | 'similar_payment' | 'similar_record' | 'reversed' | 'amount_differs' | 'record_deleted' | 'future_date' | 'cash_deposit' | 'cash_withdrawal' | 'unknown_payer' | 'unknown_expense';
    suggestedMatch: BankDecision | null;
    /**
     * The flats that the reason refers to
     */
    flatLabels: Array<string>;
    /**
     * The matching record, if it was not created from a statement
     */
    matchedRecordId: string | null;
    /**
     * For similar_payment and similar_record
     */
    similarRecordDate: string | null;
};

export type BankStatementPreview = {
    /**
     * Oldest first
     */
    rows: Array<BankStatementRow>;
    /**
     * The flats that a credit can be assigned to
     */
    flats: Array<{
        id: string;
        label: string;
        ownerName: string | null;
    }>;
    creditAmount: number;
    debitAmount: number;
    closingBalance: number | null;
    /**
     * The first row whose balance disagrees
     */
    balanceMismatch: {
        rowNumber: number;
        expectedBalance: number;
        statedBalance: number;
    } | null;
    unreadSheets: Array<string>;
};

export type BankConfirmationResult = {
    fingerprint: string;
    status: 'recorded' | 'already_recorded' | 'ignored' | 'failed';
    errorCode?: ErrorCode;
};

export type Levy = {
    id: string;
    name: string;
    amount: number;
    dueDate: string;
    /**
     * The sum of its unwaived dues
     */
    raisedAmount: number;
    collectedAmount: number;
    /**
     * The number of its unwaived dues
     */
    flatCount: number;
    paidFlatCount: number;
};

export type LevyFlat = {
    dueId: string;
    flatId: string;
    flatLabel: string;
    ownerName: string | null;
    amount: number;
    paidAmount: number;
    remainingAmount: number;
    waived: boolean;
};

export type LevyDetail = {
    id: string;
    name: string;
    amount: number;
    dueDate: string;
    /**
     * The sum of its unwaived dues
     */
    raisedAmount: number;
    collectedAmount: number;
    /**
     * The number of its unwaived dues
     */
    flatCount: number;
    paidFlatCount: number;
    flats: Array<LevyFlat>;
};

export type NotificationTarget = 'announcement' | 'claims' | 'contract' | 'dues' | 'home' | 'payment' | 'request' | 'split' | 'visitors' | 'water';

export type Notification = {
    id: number;
    buildingId: string;
    buildingName: string;
    title: string;
    body: string;
    target: NotificationTarget;
    targetId: string | null;
    createdAt: string;
    readAt: string | null;
};

export type FlatOpeningBalance = {
    flatId: string;
    /**
     * Positive for arrears, negative for an advance, 0 for neither
     */
    amount: number;
    flatLabel: string;
    blockName: string | null;
    ownerName: string | null;
};

export type UnpaidFlat = {
    flatId: string;
    flatLabel: string;
    ownerName: string | null;
    /**
     * Excludes dues whose date is in a later month
     */
    unpaidAmount: number;
    /**
     * Paid toward dues whose date is in a later month
     */
    prepaidAmount: number;
    /**
     * The part of unpaidAmount that is past its due date
     */
    overdueAmount: number;
    oldestDueDate: string;
    overdueDayCount: number;
    /**
     * An owner or tenant has joined
     */
    hasResident: boolean;
    /**
     * Pending claims cover unpaidAmount less prepaidAmount
     */
    isCoveredByClaims: boolean;
};

export type RepricingPreview = {
    /**
     * The months with a repriced due, oldest first
     */
    months: Array<string>;
    /**
     * The dues that keep an amount set by an admin
     */
    keptDueCount: number;
};

export type ScheduledRate = {
    effectiveMonth: string;
    amount: number | null;
};

export type FlatRate = {
    flatId: string;
    flatLabel: string;
    blockName: string | null;
    ownerName: string | null;
    /**
     * The flat's rate in the current month
     */
    currentAmount: number;
    /**
     * The flat's own rate in the next month
     */
    ownAmount: number | null;
    /**
     * The rates that start after the current month, earliest first
     */
    scheduledRates: Array<ScheduledRate>;
};

export type ReminderResult = {
    flatId: string;
    status: 'reminded' | 'failed';
    errorCode?: ErrorCode;
};

export type Settings = {
    name: string;
    upiId: string | null;
    dueAmount: number;
    corpusOpening: number;
    lateFeeEnabled: boolean;
    lateFee: number;
    dueDay: number;
    reminderStartDay: number;
    reminderEveryDays: number;
    /**
     * The first month of dueAmount
     */
    effectiveMonth: string;
    /**
     * The latest month from which a new rate can apply
     */
    maxEffectiveMonth: string;
    /**
     * The building's rate in the current month
     */
    currentDueAmount: number;
    /**
     * The rates that start after the current month, earliest first
     */
    scheduledRates: Array<ScheduledRate>;
    nextLateFeeDate: string | null;
};

export type SchedulePreview = {
    month: string;
    dueDate: string;
    reminderDates: Array<string>;
};

export type EqualShares = {
    shareAmount: number;
    lastShareAmount: number;
};

export type SplitParticipant = {
    userId: string;
    name: string | null;
    flatLabels: Array<string>;
    hasLeft: boolean;
};

export type SplitShare = {
    userId: string;
    name: string | null;
    flatLabels: Array<string>;
    hasLeft: boolean;
    amount: number;
    settled: boolean;
    canSettle: boolean;
};

export type SplitMethod = 'equal' | 'custom';

export type Split = {
    id: string;
    title: string;
    total: number;
    method: SplitMethod;
    createdBy: string;
    creatorName: string | null;
    isCreator: boolean;
    createdAt: string;
    myShare: {
        amount: number;
        settled: boolean;
    } | null;
    unsettledAmount: number;
    version: number;
};

export type SplitDetail = {
    id: string;
    title: string;
    total: number;
    method: SplitMethod;
    createdBy: string;
    creatorName: string | null;
    isCreator: boolean;
    createdAt: string;
    myShare: {
        amount: number;
        settled: boolean;
    } | null;
    unsettledAmount: number;
    version: number;
    hasCreatorLeft: boolean;
    /**
     * A share other than the creator's is settled
     */
    isLocked: boolean;
    shares: Array<SplitShare>;
};

export type SplitTotals = {
    payableAmount: number;
    receivableAmount: number;
};

export type StatementEntry = {
    month: string;
    kind: 'maintenance' | 'water' | 'late_fee' | 'opening_balance' | 'levy' | 'payment' | 'opening_advance' | 'brought_forward';
    levyName: string | null;
    waterUsage: {
        /**
         * The month in which the water was used
         */
        month: string;
        /**
         * Null if the building had no meters
         */
        consumption: number | null;
    } | null;
    /**
     * The id of the due or payment; for brought_forward, of the flat
     */
    id: string;
    date: string;
    amount: number;
    /**
     * A waived due or a deleted payment
     */
    isCancelled: boolean;
    previousBalance: number;
    /**
     * What the flat owes after this entry; negative for an advance
     */
    balance: number;
    method: PaymentMethod | null;
    receiptNumber: number | null;
};

export type Vendor = {
    id: string;
    name: string;
    trade: string;
    phone: string | null;
    archived: boolean;
    version: number;
};

export type WaterShare = {
    previousReading: number | null;
    reading: number | null;
    oldMeterFinal: number | null;
    newMeterFirst: number | null;
    consumption: number | null;
    flatId: string;
    flatLabel: string;
    amount: number;
};

export type WaterPreview = {
    shares: Array<{
        previousReading: number | null;
        reading: number | null;
        oldMeterFinal: number | null;
        newMeterFirst: number | null;
        consumption: number | null;
        flatId: string;
        flatLabel: string;
        amount: number;
        isPossibleLeak: boolean;
    }>;
    blockedFlats: Array<{
        flatId: string;
        flatLabel: string;
        reason: WaterBlockReason;
    }>;
    totalConsumption: number | null;
    dueDate: string;
    previewHash: string;
};

export type WaterBill = {
    id: string;
    month: string;
    billingMonth: string;
    dueDate: string;
    totalCost: number;
    totalConsumption: number | null;
    flatCount: number;
    reversed: boolean;
    postedAt: string;
    postedByName: string | null;
};

export type WaterBillDetail = {
    id: string;
    month: string;
    billingMonth: string;
    dueDate: string;
    totalCost: number;
    totalConsumption: number | null;
    flatCount: number;
    reversed: boolean;
    postedAt: string;
    postedByName: string | null;
    shares: Array<WaterShare>;
};

export type FlatWaterShare = {
    previousReading: number | null;
    reading: number | null;
    oldMeterFinal: number | null;
    newMeterFirst: number | null;
    consumption: number | null;
    amount: number;
    bill: {
        id: string;
        month: string;
        billingMonth: string;
        dueDate: string;
        totalCost: number;
        totalConsumption: number | null;
        flatCount: number;
        reversed: boolean;
        postedAt: string;
    };
    due: {
        amount: number;
        remainingAmount: number;
        waived: boolean;
    } | null;
};

export type WaterMonth = {
    hasMeters: boolean;
    month: string;
    expenseAmount: number;
    expenseCount: number;
    bill: WaterBill | null;
    flats: Array<FlatReading>;
};

export type RevokeAdminRoleData = {
    body?: never;
    path: {
        userId: string;
    };
    query: {
        buildingId: string;
    };
    url: '/admins/{userId}';
};

export type RevokeAdminRoleErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RevokeAdminRoleError = RevokeAdminRoleErrors[keyof RevokeAdminRoleErrors];

export type RevokeAdminRoleResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type RevokeAdminRoleResponse = RevokeAdminRoleResponses[keyof RevokeAdminRoleResponses];

export type GrantAdminRoleData = {
    body?: never;
    path: {
        userId: string;
    };
    query: {
        buildingId: string;
    };
    url: '/admins/{userId}';
};

export type GrantAdminRoleErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GrantAdminRoleError = GrantAdminRoleErrors[keyof GrantAdminRoleErrors];

export type GrantAdminRoleResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type GrantAdminRoleResponse = GrantAdminRoleResponses[keyof GrantAdminRoleResponses];

export type ListAnnouncementsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        cursor?: string;
        limit?: number;
    };
    url: '/announcements';
};

export type ListAnnouncementsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListAnnouncementsError = ListAnnouncementsErrors[keyof ListAnnouncementsErrors];

export type ListAnnouncementsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<AnnouncementSummary>;
        nextCursor: string | null;
    };
};

export type ListAnnouncementsResponse = ListAnnouncementsResponses[keyof ListAnnouncementsResponses];

export type PublishAnnouncementData = {
    body: {
        title: string;
        body: string;
        pinned?: boolean;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/announcements';
};

export type PublishAnnouncementErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type PublishAnnouncementError = PublishAnnouncementErrors[keyof PublishAnnouncementErrors];

export type PublishAnnouncementResponses = {
    /**
     * Default Response
     */
    201: Announcement;
};

export type PublishAnnouncementResponse = PublishAnnouncementResponses[keyof PublishAnnouncementResponses];

export type GetLatestAnnouncementData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/announcements/latest';
};

export type GetLatestAnnouncementErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetLatestAnnouncementError = GetLatestAnnouncementErrors[keyof GetLatestAnnouncementErrors];

export type GetLatestAnnouncementResponses = {
    /**
     * Default Response
     */
    200: LatestAnnouncement;
};

export type GetLatestAnnouncementResponse = GetLatestAnnouncementResponses[keyof GetLatestAnnouncementResponses];

export type DeleteAnnouncementData = {
    body?: never;
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/announcements/{id}';
};

export type DeleteAnnouncementErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DeleteAnnouncementError = DeleteAnnouncementErrors[keyof DeleteAnnouncementErrors];

export type DeleteAnnouncementResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type DeleteAnnouncementResponse = DeleteAnnouncementResponses[keyof DeleteAnnouncementResponses];

export type GetAnnouncementData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/announcements/{id}';
};

export type GetAnnouncementErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetAnnouncementError = GetAnnouncementErrors[keyof GetAnnouncementErrors];

export type GetAnnouncementResponses = {
    /**
     * Default Response
     */
    200: Announcement;
};

export type GetAnnouncementResponse = GetAnnouncementResponses[keyof GetAnnouncementResponses];

export type UpdateAnnouncementData = {
    body: {
        title?: string;
        body?: string;
        version: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/announcements/{id}';
};

export type UpdateAnnouncementErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdateAnnouncementError = UpdateAnnouncementErrors[keyof UpdateAnnouncementErrors];

export type UpdateAnnouncementResponses = {
    /**
     * Default Response
     */
    200: Announcement;
};

export type UpdateAnnouncementResponse = UpdateAnnouncementResponses[keyof UpdateAnnouncementResponses];

export type MarkAnnouncementReadData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/announcements/{id}/read';
};

export type MarkAnnouncementReadErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type MarkAnnouncementReadError = MarkAnnouncementReadErrors[keyof MarkAnnouncementReadErrors];

export type MarkAnnouncementReadResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type MarkAnnouncementReadResponse = MarkAnnouncementReadResponses[keyof MarkAnnouncementReadResponses];

export type SetAnnouncementPinnedData = {
    body: {
        pinned: boolean;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/announcements/{id}/pin';
};

export type SetAnnouncementPinnedErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type SetAnnouncementPinnedError = SetAnnouncementPinnedErrors[keyof SetAnnouncementPinnedErrors];

export type SetAnnouncementPinnedResponses = {
    /**
     * Default Response
     */
    200: Announcement;
};

export type SetAnnouncementPinnedResponse = SetAnnouncementPinnedResponses[keyof SetAnnouncementPinnedResponses];

export type ListAuditEntriesData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        entity?: AuditEntityInput;
        byUser?: string;
        cursor?: string;
        limit?: number;
        entityId?: string;
        minId?: number;
        maxId?: number;
    };
    url: '/audit';
};

export type ListAuditEntriesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListAuditEntriesError = ListAuditEntriesErrors[keyof ListAuditEntriesErrors];

export type ListAuditEntriesResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<AuditEntry>;
        nextCursor: string | null;
    };
};

export type ListAuditEntriesResponse = ListAuditEntriesResponses[keyof ListAuditEntriesResponses];

export type ListAuditGroupsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        entity?: AuditEntityInput;
        byUser?: string;
        cursor?: string;
        limit?: number;
    };
    url: '/audit/groups';
};

export type ListAuditGroupsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListAuditGroupsError = ListAuditGroupsErrors[keyof ListAuditGroupsErrors];

export type ListAuditGroupsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<AuditGroup>;
        nextCursor: string | null;
    };
};

export type ListAuditGroupsResponse = ListAuditGroupsResponses[keyof ListAuditGroupsResponses];

export type ListAuditActorsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/audit/actors';
};

export type ListAuditActorsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListAuditActorsError = ListAuditActorsErrors[keyof ListAuditActorsErrors];

export type ListAuditActorsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<AuditActor>;
    };
};

export type ListAuditActorsResponse = ListAuditActorsResponses[keyof ListAuditActorsResponses];

export type RequestSmsCodeData = {
    body: {
        phone: string;
    };
    path?: never;
    query?: never;
    url: '/auth/sms/request';
};

export type RequestSmsCodeErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RequestSmsCodeError = RequestSmsCodeErrors[keyof RequestSmsCodeErrors];

export type RequestSmsCodeResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type RequestSmsCodeResponse = RequestSmsCodeResponses[keyof RequestSmsCodeResponses];

export type VerifySmsCodeData = {
    body: {
        phone: string;
        code: string;
        language?: LanguageInput;
    };
    path?: never;
    query?: never;
    url: '/auth/sms/verify';
};

export type VerifySmsCodeErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type VerifySmsCodeError = VerifySmsCodeErrors[keyof VerifySmsCodeErrors];

export type VerifySmsCodeResponses = {
    /**
     * Default Response
     */
    200: {
        sessionToken: string;
        refreshToken: string;
        user: Profile;
    };
};

export type VerifySmsCodeResponse = VerifySmsCodeResponses[keyof VerifySmsCodeResponses];

export type RefreshSessionData = {
    body: {
        refreshToken: string;
    };
    path?: never;
    query?: never;
    url: '/auth/refresh';
};

export type RefreshSessionErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RefreshSessionError = RefreshSessionErrors[keyof RefreshSessionErrors];

export type RefreshSessionResponses = {
    /**
     * Default Response
     */
    200: TokenPair;
};

export type RefreshSessionResponse = RefreshSessionResponses[keyof RefreshSessionResponses];

export type RevokeSessionData = {
    body: {
        refreshToken: string;
    };
    path?: never;
    query?: never;
    url: '/auth/sign-out';
};

export type RevokeSessionErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RevokeSessionError = RevokeSessionErrors[keyof RevokeSessionErrors];

export type RevokeSessionResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type RevokeSessionResponse = RevokeSessionResponses[keyof RevokeSessionResponses];

export type PreviewBankStatementData = {
    body: {
        file: Blob | File;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/imports/statements/preview';
};

export type PreviewBankStatementErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type PreviewBankStatementError = PreviewBankStatementErrors[keyof PreviewBankStatementErrors];

export type PreviewBankStatementResponses = {
    /**
     * Default Response
     */
    200: BankStatementPreview;
};

export type PreviewBankStatementResponse = PreviewBankStatementResponses[keyof PreviewBankStatementResponses];

export type ConfirmBankTransactionsData = {
    body: {
        items: Array<{
            date: string;
            /**
             * Negative for a debit
             */
            amount: number;
            method: PaymentMethodInput;
            ref: string | null;
            description: string | '';
            /**
             * Unique in a statement, and equal in overlapping ones
             */
            fingerprint: string;
            balanceFingerprint: string | null;
            decision: BankDecisionInput;
            /**
             * Overrides statement_similar_payment
             */
            allowSimilarPayment?: boolean;
        }>;
        /**
         * Every matchedRecordId of the preview. No item is linked to one of these records.
         */
        matchedRecordIds: Array<string>;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/imports/statements/confirm';
};

export type ConfirmBankTransactionsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ConfirmBankTransactionsError = ConfirmBankTransactionsErrors[keyof ConfirmBankTransactionsErrors];

export type ConfirmBankTransactionsResponses = {
    /**
     * Default Response
     */
    200: {
        results: Array<BankConfirmationResult>;
    };
};

export type ConfirmBankTransactionsResponse = ConfirmBankTransactionsResponses[keyof ConfirmBankTransactionsResponses];

export type ListBlocksData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/blocks';
};

export type ListBlocksErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListBlocksError = ListBlocksErrors[keyof ListBlocksErrors];

export type ListBlocksResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Block>;
    };
};

export type ListBlocksResponse = ListBlocksResponses[keyof ListBlocksResponses];

export type CreateBlockData = {
    body: {
        name: string;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/blocks';
};

export type CreateBlockErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CreateBlockError = CreateBlockErrors[keyof CreateBlockErrors];

export type CreateBlockResponses = {
    /**
     * Default Response
     */
    201: Block;
};

export type CreateBlockResponse = CreateBlockResponses[keyof CreateBlockResponses];

export type RemoveBlockData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/blocks/{id}';
};

export type RemoveBlockErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RemoveBlockError = RemoveBlockErrors[keyof RemoveBlockErrors];

export type RemoveBlockResponses = {
    /**
     * Default Response
     */
    200: {
        outcome: 'archived' | 'deleted';
    };
};

export type RemoveBlockResponse = RemoveBlockResponses[keyof RemoveBlockResponses];

export type RenameBlockData = {
    body: {
        name: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/blocks/{id}';
};

export type RenameBlockErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RenameBlockError = RenameBlockErrors[keyof RenameBlockErrors];

export type RenameBlockResponses = {
    /**
     * Default Response
     */
    200: Block;
};

export type RenameBlockResponse = RenameBlockResponses[keyof RenameBlockResponses];

export type ListBuildingsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/buildings';
};

export type ListBuildingsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListBuildingsError = ListBuildingsErrors[keyof ListBuildingsErrors];

export type ListBuildingsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Building>;
    };
};

export type ListBuildingsResponse = ListBuildingsResponses[keyof ListBuildingsResponses];

export type CreateBuildingData = {
    body: {
        name: string;
        dueAmount: number;
        corpusOpening: number;
        startMonth?: string;
        flats: Array<{
            blockName?: string | null;
            number: string;
            ownerName?: string | null;
            ownerPhone?: string | null;
            /**
             * Makes the calling admin an owner of the flat
             */
            isOwnFlat?: boolean;
            /**
             * Defaults to the building's dueAmount
             */
            dueAmount?: number | null;
            /**
             * Positive for arrears, negative for an advance
             */
            openingBalance?: number | null;
        }>;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query?: never;
    url: '/buildings';
};

export type CreateBuildingErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CreateBuildingError = CreateBuildingErrors[keyof CreateBuildingErrors];

export type CreateBuildingResponses = {
    /**
     * Default Response
     */
    201: Building;
};

export type CreateBuildingResponse = CreateBuildingResponses[keyof CreateBuildingResponses];

export type GetCaretakerSnapshotData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/caretaker/snapshot';
};

export type GetCaretakerSnapshotErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetCaretakerSnapshotError = GetCaretakerSnapshotErrors[keyof GetCaretakerSnapshotErrors];

export type GetCaretakerSnapshotResponses = {
    /**
     * Default Response
     */
    200: CaretakerSnapshot;
};

export type GetCaretakerSnapshotResponse = GetCaretakerSnapshotResponses[keyof GetCaretakerSnapshotResponses];

export type SyncCaretakerItemsData = {
    body: {
        items: Array<SyncItemInput | {
            clientId: string;
        }>;
        /**
         * By the same clock as capturedAt
         */
        sentAt?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/caretaker/sync';
};

export type SyncCaretakerItemsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type SyncCaretakerItemsError = SyncCaretakerItemsErrors[keyof SyncCaretakerItemsErrors];

export type SyncCaretakerItemsResponses = {
    /**
     * Default Response
     */
    200: {
        results: Array<SyncResult>;
    };
};

export type SyncCaretakerItemsResponse = SyncCaretakerItemsResponses[keyof SyncCaretakerItemsResponses];

export type ListClaimsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        /**
         * Required for a resident
         */
        flatId?: string;
        state?: 'pending' | 'resolved';
        cursor?: string;
        limit?: number;
    };
    url: '/claims';
};

export type ListClaimsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListClaimsError = ListClaimsErrors[keyof ListClaimsErrors];

export type ListClaimsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Claim>;
        nextCursor: string | null;
    };
};

export type ListClaimsResponse = ListClaimsResponses[keyof ListClaimsResponses];

export type SubmitClaimData = {
    body: {
        flatId: string;
        month: string;
        amount: number;
        ref?: string | null;
        /**
         * Defaults to today
         */
        paidOn?: string;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/claims';
};

export type SubmitClaimErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type SubmitClaimError = SubmitClaimErrors[keyof SubmitClaimErrors];

export type SubmitClaimResponses = {
    /**
     * Default Response
     */
    201: Claim;
};

export type SubmitClaimResponse = SubmitClaimResponses[keyof SubmitClaimResponses];

export type ListPendingClaimsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/claims/pending';
};

export type ListPendingClaimsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListPendingClaimsError = ListPendingClaimsErrors[keyof ListPendingClaimsErrors];

export type ListPendingClaimsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<PendingClaim>;
    };
};

export type ListPendingClaimsResponse = ListPendingClaimsResponses[keyof ListPendingClaimsResponses];

export type WithdrawClaimData = {
    body?: never;
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/claims/{id}/withdraw';
};

export type WithdrawClaimErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type WithdrawClaimError = WithdrawClaimErrors[keyof WithdrawClaimErrors];

export type WithdrawClaimResponses = {
    /**
     * Default Response
     */
    200: Claim;
};

export type WithdrawClaimResponse = WithdrawClaimResponses[keyof WithdrawClaimResponses];

export type ConfirmClaimsData = {
    body: {
        claimIds: Array<string>;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/claims/confirm';
};

export type ConfirmClaimsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ConfirmClaimsError = ConfirmClaimsErrors[keyof ConfirmClaimsErrors];

export type ConfirmClaimsResponses = {
    /**
     * Default Response
     */
    200: {
        /**
         * In the order of claimIds
         */
        results: Array<ClaimResult>;
    };
};

export type ConfirmClaimsResponse = ConfirmClaimsResponses[keyof ConfirmClaimsResponses];

export type RejectClaimsData = {
    body: {
        claimIds: Array<string>;
        reason?: string | null;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/claims/reject';
};

export type RejectClaimsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RejectClaimsError = RejectClaimsErrors[keyof RejectClaimsErrors];

export type RejectClaimsResponses = {
    /**
     * Default Response
     */
    200: {
        /**
         * In the order of claimIds
         */
        results: Array<ClaimResult>;
    };
};

export type RejectClaimsResponse = RejectClaimsResponses[keyof RejectClaimsResponses];

export type ListCollectionsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        month: string;
        blockId?: string;
    };
    url: '/collections';
};

export type ListCollectionsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListCollectionsError = ListCollectionsErrors[keyof ListCollectionsErrors];

export type ListCollectionsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<FlatCollection>;
    };
};

export type ListCollectionsResponse = ListCollectionsResponses[keyof ListCollectionsResponses];

export type ListContactsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/contacts';
};

export type ListContactsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListContactsError = ListContactsErrors[keyof ListContactsErrors];

export type ListContactsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Contact>;
    };
};

export type ListContactsResponse = ListContactsResponses[keyof ListContactsResponses];

export type ListContractsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/contracts';
};

export type ListContractsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListContractsError = ListContractsErrors[keyof ListContractsErrors];

export type ListContractsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Contract>;
    };
};

export type ListContractsResponse = ListContractsResponses[keyof ListContractsResponses];

export type CreateContractData = {
    body: {
        title: string;
        vendorId?: string | null;
        amount?: number | null;
        startDate: string;
        endDate: string;
        remindDaysBefore: number;
        note?: string | null;
        /**
         * An id from POST /files
         */
        fileId?: string | null;
        /**
         * The contract that this one succeeds
         */
        renewedContractId?: string;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/contracts';
};

export type CreateContractErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CreateContractError = CreateContractErrors[keyof CreateContractErrors];

export type CreateContractResponses = {
    /**
     * Default Response
     */
    201: Contract;
};

export type CreateContractResponse = CreateContractResponses[keyof CreateContractResponses];

export type DeleteContractData = {
    body: {
        version: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/contracts/{id}';
};

export type DeleteContractErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DeleteContractError = DeleteContractErrors[keyof DeleteContractErrors];

export type DeleteContractResponses = {
    /**
     * Default Response
     */
    200: Contract;
};

export type DeleteContractResponse = DeleteContractResponses[keyof DeleteContractResponses];

export type GetContractData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/contracts/{id}';
};

export type GetContractErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetContractError = GetContractErrors[keyof GetContractErrors];

export type GetContractResponses = {
    /**
     * Default Response
     */
    200: Contract;
};

export type GetContractResponse = GetContractResponses[keyof GetContractResponses];

export type UpdateContractData = {
    body: {
        title?: string;
        vendorId?: string | null;
        amount?: number | null;
        startDate?: string;
        endDate?: string;
        remindDaysBefore?: number;
        note?: string | null;
        /**
         * An id from POST /files
         */
        fileId?: string | null;
        version: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/contracts/{id}';
};

export type UpdateContractErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdateContractError = UpdateContractErrors[keyof UpdateContractErrors];

export type UpdateContractResponses = {
    /**
     * Default Response
     */
    200: Contract;
};

export type UpdateContractResponse = UpdateContractResponses[keyof UpdateContractResponses];

export type RegisterDeviceData = {
    body: {
        token: string;
    };
    path?: never;
    query?: never;
    url: '/devices';
};

export type RegisterDeviceErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RegisterDeviceError = RegisterDeviceErrors[keyof RegisterDeviceErrors];

export type RegisterDeviceResponses = {
    /**
     * Default Response
     */
    200: {
        latestNotificationId: number;
    };
};

export type RegisterDeviceResponse = RegisterDeviceResponses[keyof RegisterDeviceResponses];

export type PollNotificationsData = {
    body?: never;
    path?: never;
    query: {
        afterId: number;
        timeoutSeconds?: number;
    };
    url: '/notifications/poll';
};

export type PollNotificationsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type PollNotificationsError = PollNotificationsErrors[keyof PollNotificationsErrors];

export type PollNotificationsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Notification>;
    };
};

export type PollNotificationsResponse = PollNotificationsResponses[keyof PollNotificationsResponses];

export type ListDuesData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        flatId: string;
        month?: string;
    };
    url: '/dues';
};

export type ListDuesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListDuesError = ListDuesErrors[keyof ListDuesErrors];

export type ListDuesResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Due>;
    };
};

export type ListDuesResponse = ListDuesResponses[keyof ListDuesResponses];

export type UpdateDueData = {
    body: {
        version: number;
        waived?: boolean;
        amount?: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/dues/{id}';
};

export type UpdateDueErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdateDueError = UpdateDueErrors[keyof UpdateDueErrors];

export type UpdateDueResponses = {
    /**
     * Default Response
     */
    200: Due;
};

export type UpdateDueResponse = UpdateDueResponses[keyof UpdateDueResponses];

export type GetFlatBalanceData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/flats/{id}/balance';
};

export type GetFlatBalanceErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetFlatBalanceError = GetFlatBalanceErrors[keyof GetFlatBalanceErrors];

export type GetFlatBalanceResponses = {
    /**
     * Default Response
     */
    200: FlatBalance;
};

export type GetFlatBalanceResponse = GetFlatBalanceResponses[keyof GetFlatBalanceResponses];

export type ListExpensesData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        month?: string;
        category?: ExpenseCategoryInput;
        vendorId?: string;
        /**
         * Part of a note or vendor name, the start of a category name, or an amount in rupees
         */
        search?: string;
        /**
         * deleted requires role admin
         */
        state?: 'active' | 'deleted';
        cursor?: string;
        limit?: number;
    };
    url: '/expenses';
};

export type ListExpensesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListExpensesError = ListExpensesErrors[keyof ListExpensesErrors];

export type ListExpensesResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Expense>;
        nextCursor: string | null;
    };
};

export type ListExpensesResponse = ListExpensesResponses[keyof ListExpensesResponses];

export type CreateExpenseData = {
    body: {
        category: ExpenseCategoryInput;
        amount: number;
        date: string;
        vendorId?: string | null;
        method?: PaymentMethodInput | null;
        note?: string | null;
        /**
         * The bill: an id from POST /files
         */
        fileId?: string | null;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/expenses';
};

export type CreateExpenseErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CreateExpenseError = CreateExpenseErrors[keyof CreateExpenseErrors];

export type CreateExpenseResponses = {
    /**
     * Default Response
     */
    201: Expense;
};

export type CreateExpenseResponse = CreateExpenseResponses[keyof CreateExpenseResponses];

export type GetExpenseSummaryData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        month: string;
    };
    url: '/expenses/summary';
};

export type GetExpenseSummaryErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetExpenseSummaryError = GetExpenseSummaryErrors[keyof GetExpenseSummaryErrors];

export type GetExpenseSummaryResponses = {
    /**
     * Default Response
     */
    200: ExpenseSummary;
};

export type GetExpenseSummaryResponse = GetExpenseSummaryResponses[keyof GetExpenseSummaryResponses];

export type ListRepeatCandidatesData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        month: string;
    };
    url: '/expenses/repeat-candidates';
};

export type ListRepeatCandidatesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListRepeatCandidatesError = ListRepeatCandidatesErrors[keyof ListRepeatCandidatesErrors];

export type ListRepeatCandidatesResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<RepeatCandidate>;
    };
};

export type ListRepeatCandidatesResponse = ListRepeatCandidatesResponses[keyof ListRepeatCandidatesResponses];

export type DeleteExpenseData = {
    body: {
        version: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/expenses/{id}';
};

export type DeleteExpenseErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DeleteExpenseError = DeleteExpenseErrors[keyof DeleteExpenseErrors];

export type DeleteExpenseResponses = {
    /**
     * Default Response
     */
    200: Expense;
};

export type DeleteExpenseResponse = DeleteExpenseResponses[keyof DeleteExpenseResponses];

export type GetExpenseData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/expenses/{id}';
};

export type GetExpenseErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetExpenseError = GetExpenseErrors[keyof GetExpenseErrors];

export type GetExpenseResponses = {
    /**
     * Default Response
     */
    200: ExpenseDetail;
};

export type GetExpenseResponse = GetExpenseResponses[keyof GetExpenseResponses];

export type UpdateExpenseData = {
    body: {
        category?: ExpenseCategoryInput;
        amount?: number;
        date?: string;
        vendorId?: string | null;
        method?: PaymentMethodInput | null;
        note?: string | null;
        /**
         * The bill: an id from POST /files
         */
        fileId?: string | null;
        version: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/expenses/{id}';
};

export type UpdateExpenseErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdateExpenseError = UpdateExpenseErrors[keyof UpdateExpenseErrors];

export type UpdateExpenseResponses = {
    /**
     * Default Response
     */
    200: Expense;
};

export type UpdateExpenseResponse = UpdateExpenseResponses[keyof UpdateExpenseResponses];

export type CreateExpensesInBulkData = {
    body: {
        items: Array<{
            category: ExpenseCategoryInput;
            amount: number;
            date: string;
            vendorId?: string | null;
            method?: PaymentMethodInput | null;
            note?: string | null;
            /**
             * The expense that this item repeats, at most once
             */
            repeatedFromId?: string;
        }>;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/expenses/bulk';
};

export type CreateExpensesInBulkErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CreateExpensesInBulkError = CreateExpensesInBulkErrors[keyof CreateExpensesInBulkErrors];

export type CreateExpensesInBulkResponses = {
    /**
     * Default Response
     */
    200: {
        results: Array<BulkExpenseResult>;
    };
};

export type CreateExpensesInBulkResponse = CreateExpensesInBulkResponses[keyof CreateExpensesInBulkResponses];

export type DownloadWorkbookData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        /**
         * 2026 is April 2026 to March 2027
         */
        year: number;
    };
    url: '/exports/books';
};

export type DownloadWorkbookErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DownloadWorkbookError = DownloadWorkbookErrors[keyof DownloadWorkbookErrors];

export type DownloadWorkbookResponses = {
    /**
     * Default Response
     */
    200: Blob | File;
};

export type DownloadWorkbookResponse = DownloadWorkbookResponses[keyof DownloadWorkbookResponses];

export type UploadFileData = {
    body: {
        file: Blob | File;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/files';
};

export type UploadFileErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UploadFileError = UploadFileErrors[keyof UploadFileErrors];

export type UploadFileResponses = {
    /**
     * Default Response
     */
    201: StoredFile;
};

export type UploadFileResponse = UploadFileResponses[keyof UploadFileResponses];

export type GetFileMetadataData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/files/{id}/metadata';
};

export type GetFileMetadataErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetFileMetadataError = GetFileMetadataErrors[keyof GetFileMetadataErrors];

export type GetFileMetadataResponses = {
    /**
     * Default Response
     */
    200: StoredFile;
};

export type GetFileMetadataResponse = GetFileMetadataResponses[keyof GetFileMetadataResponses];

export type DownloadFileData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
        variant?: 'full' | 'thumbnail';
    };
    url: '/files/{id}';
};

export type DownloadFileErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DownloadFileError = DownloadFileErrors[keyof DownloadFileErrors];

export type DownloadFileResponses = {
    /**
     * Default Response
     */
    200: Blob | File;
};

export type DownloadFileResponse = DownloadFileResponses[keyof DownloadFileResponses];

export type GetFinancesData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        month?: string;
    };
    url: '/finances';
};

export type GetFinancesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetFinancesError = GetFinancesErrors[keyof GetFinancesErrors];

export type GetFinancesResponses = {
    /**
     * Default Response
     */
    200: Finances;
};

export type GetFinancesResponse = GetFinancesResponses[keyof GetFinancesResponses];

export type GetYearlyFinancesData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        /**
         * 2026 is April 2026 to March 2027
         */
        year: number;
    };
    url: '/finances/yearly';
};

export type GetYearlyFinancesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetYearlyFinancesError = GetYearlyFinancesErrors[keyof GetYearlyFinancesErrors];

export type GetYearlyFinancesResponses = {
    /**
     * Default Response
     */
    200: YearlyFinances;
};

export type GetYearlyFinancesResponse = GetYearlyFinancesResponses[keyof GetYearlyFinancesResponses];

export type PreviewFlatFileData = {
    body: {
        file: Blob | File;
    };
    path?: never;
    query?: {
        /**
         * The index of the field's column, or -1 if it has none
         */
        number?: number;
        /**
         * The index of the field's column, or -1 if it has none
         */
        blockName?: number;
        /**
         * The index of the field's column, or -1 if it has none
         */
        ownerName?: number;
        /**
         * The index of the field's column, or -1 if it has none
         */
        ownerPhone?: number;
        /**
         * The index of the field's column, or -1 if it has none
         */
        dueAmount?: number;
        /**
         * The index of the field's column, or -1 if it has none
         */
        openingBalance?: number;
    };
    url: '/imports/flats/preview';
};

export type PreviewFlatFileErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type PreviewFlatFileError = PreviewFlatFileErrors[keyof PreviewFlatFileErrors];

export type PreviewFlatFileResponses = {
    /**
     * Default Response
     */
    200: FlatListPreview;
};

export type PreviewFlatFileResponse = PreviewFlatFileResponses[keyof PreviewFlatFileResponses];

export type PreviewFlatTextData = {
    body: {
        text: string;
    };
    path?: never;
    query?: {
        /**
         * The index of the field's column, or -1 if it has none
         */
        number?: number;
        /**
         * The index of the field's column, or -1 if it has none
         */
        blockName?: number;
        /**
         * The index of the field's column, or -1 if it has none
         */
        ownerName?: number;
        /**
         * The index of the field's column, or -1 if it has none
         */
        ownerPhone?: number;
        /**
         * The index of the field's column, or -1 if it has none
         */
        dueAmount?: number;
        /**
         * The index of the field's column, or -1 if it has none
         */
        openingBalance?: number;
    };
    url: '/imports/flats/preview-text';
};

export type PreviewFlatTextErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type PreviewFlatTextError = PreviewFlatTextErrors[keyof PreviewFlatTextErrors];

export type PreviewFlatTextResponses = {
    /**
     * Default Response
     */
    200: FlatListPreview;
};

export type PreviewFlatTextResponse = PreviewFlatTextResponses[keyof PreviewFlatTextResponses];

export type ValidateFlatRowsData = {
    body: {
        rows: Array<{
            rowNumber: number;
            /**
             * The text as it was written
             */
            cells: {
                number: string;
                blockName: string;
                ownerName: string;
                ownerPhone: string;
                dueAmount: string;
                openingBalance: string;
            };
        }>;
    };
    path?: never;
    query?: never;
    url: '/imports/flats/validate';
};

export type ValidateFlatRowsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ValidateFlatRowsError = ValidateFlatRowsErrors[keyof ValidateFlatRowsErrors];

export type ValidateFlatRowsResponses = {
    /**
     * Default Response
     */
    200: {
        rows: Array<FlatListRow>;
    };
};

export type ValidateFlatRowsResponse = ValidateFlatRowsResponses[keyof ValidateFlatRowsResponses];

export type CompareFlatRowsData = {
    body: {
        rows: Array<{
            rowNumber: number;
            /**
             * The text as it was written
             */
            cells: {
                number: string;
                blockName: string;
                ownerName: string;
                ownerPhone: string;
                dueAmount: string;
                openingBalance: string;
            };
        }>;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/imports/flats/compare';
};

export type CompareFlatRowsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CompareFlatRowsError = CompareFlatRowsErrors[keyof CompareFlatRowsErrors];

export type CompareFlatRowsResponses = {
    /**
     * Default Response
     */
    200: {
        rows: Array<FlatListRow>;
    };
};

export type CompareFlatRowsResponse = CompareFlatRowsResponses[keyof CompareFlatRowsResponses];

export type ImportFlatsData = {
    body: {
        rows: Array<{
            rowNumber: number;
            /**
             * The text as it was written
             */
            cells: {
                number: string;
                blockName: string;
                ownerName: string;
                ownerPhone: string;
                dueAmount: string;
                openingBalance: string;
            };
        }>;
        /**
         * The first billed month of the new flats
         */
        startMonth?: string;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/imports/flats';
};

export type ImportFlatsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ImportFlatsError = ImportFlatsErrors[keyof ImportFlatsErrors];

export type ImportFlatsResponses = {
    /**
     * Default Response
     */
    200: {
        newCount: number;
        changedCount: number;
        unchangedCount: number;
    };
};

export type ImportFlatsResponse = ImportFlatsResponses[keyof ImportFlatsResponses];

export type ListFlatsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/flats';
};

export type ListFlatsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListFlatsError = ListFlatsErrors[keyof ListFlatsErrors];

export type ListFlatsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Flat>;
    };
};

export type ListFlatsResponse = ListFlatsResponses[keyof ListFlatsResponses];

export type AddFlatsData = {
    body: {
        flats: Array<{
            blockName?: string | null;
            number: string;
            ownerName?: string | null;
            ownerPhone?: string | null;
            /**
             * Makes the calling admin an owner of the flat
             */
            isOwnFlat?: boolean;
        }>;
        startMonth?: string;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/flats';
};

export type AddFlatsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type AddFlatsError = AddFlatsErrors[keyof AddFlatsErrors];

export type AddFlatsResponses = {
    /**
     * Default Response
     */
    201: {
        items: Array<{
            id: string;
        }>;
    };
};

export type AddFlatsResponse = AddFlatsResponses[keyof AddFlatsResponses];

export type RemoveFlatData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/flats/{id}';
};

export type RemoveFlatErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RemoveFlatError = RemoveFlatErrors[keyof RemoveFlatErrors];

export type RemoveFlatResponses = {
    /**
     * Default Response
     */
    200: {
        outcome: 'archived' | 'deleted';
    };
};

export type RemoveFlatResponse = RemoveFlatResponses[keyof RemoveFlatResponses];

export type GetFlatData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/flats/{id}';
};

export type GetFlatErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetFlatError = GetFlatErrors[keyof GetFlatErrors];

export type GetFlatResponses = {
    /**
     * Default Response
     */
    200: FlatDetail;
};

export type GetFlatResponse = GetFlatResponses[keyof GetFlatResponses];

export type UpdateFlatData = {
    body: {
        blockId?: string | null;
        number?: string;
        ownerName?: string | null;
        ownerPhone?: string | null;
        ownerChange?: OwnerChangeInput;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/flats/{id}';
};

export type UpdateFlatErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdateFlatError = UpdateFlatErrors[keyof UpdateFlatErrors];

export type UpdateFlatResponses = {
    /**
     * Default Response
     */
    200: Flat;
};

export type UpdateFlatResponse = UpdateFlatResponses[keyof UpdateFlatResponses];

export type RestoreFlatData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/flats/{id}/restore';
};

export type RestoreFlatErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RestoreFlatError = RestoreFlatErrors[keyof RestoreFlatErrors];

export type RestoreFlatResponses = {
    /**
     * Default Response
     */
    200: Flat;
};

export type RestoreFlatResponse = RestoreFlatResponses[keyof RestoreFlatResponses];

export type ListStatementEntriesData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
        cursor?: string;
        limit?: number;
    };
    url: '/flats/{id}/statement';
};

export type ListStatementEntriesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListStatementEntriesError = ListStatementEntriesErrors[keyof ListStatementEntriesErrors];

export type ListStatementEntriesResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<StatementEntry>;
        nextCursor: string | null;
    };
};

export type ListStatementEntriesResponse = ListStatementEntriesResponses[keyof ListStatementEntriesResponses];

export type ListHandoversData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        cursor?: string;
        limit?: number;
    };
    url: '/handovers';
};

export type ListHandoversErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListHandoversError = ListHandoversErrors[keyof ListHandoversErrors];

export type ListHandoversResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Handover>;
        nextCursor: string | null;
    };
};

export type ListHandoversResponse = ListHandoversResponses[keyof ListHandoversResponses];

export type GetHandoverSummaryData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/handover/summary';
};

export type GetHandoverSummaryErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetHandoverSummaryError = GetHandoverSummaryErrors[keyof GetHandoverSummaryErrors];

export type GetHandoverSummaryResponses = {
    /**
     * Default Response
     */
    200: HandoverSummary;
};

export type GetHandoverSummaryResponse = GetHandoverSummaryResponses[keyof GetHandoverSummaryResponses];

export type CreateHandoverData = {
    body: {
        toUserId: string;
        /**
         * From the reviewed summary. An outdated value returns 409.
         */
        booksVersion?: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/handover';
};

export type CreateHandoverErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CreateHandoverError = CreateHandoverErrors[keyof CreateHandoverErrors];

export type CreateHandoverResponses = {
    /**
     * Default Response
     */
    201: {
        id: string;
        reportFileId: string;
        createdAt: string;
    };
};

export type CreateHandoverResponse = CreateHandoverResponses[keyof CreateHandoverResponses];

export type GetHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health';
};

export type GetHealthErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetHealthError = GetHealthErrors[keyof GetHealthErrors];

export type GetHealthResponses = {
    /**
     * Default Response
     */
    200: {
        status: 'ok';
    };
};

export type GetHealthResponse = GetHealthResponses[keyof GetHealthResponses];

export type GetAdminHomeData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/home/admin';
};

export type GetAdminHomeErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetAdminHomeError = GetAdminHomeErrors[keyof GetAdminHomeErrors];

export type GetAdminHomeResponses = {
    /**
     * Default Response
     */
    200: AdminHome;
};

export type GetAdminHomeResponse = GetAdminHomeResponses[keyof GetAdminHomeResponses];

export type GetResidentHomeData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/home/resident';
};

export type GetResidentHomeErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetResidentHomeError = GetResidentHomeErrors[keyof GetResidentHomeErrors];

export type GetResidentHomeResponses = {
    /**
     * Default Response
     */
    200: ResidentHome;
};

export type GetResidentHomeResponse = GetResidentHomeResponses[keyof GetResidentHomeResponses];

export type ListNotificationsData = {
    body?: never;
    path?: never;
    query?: {
        cursor?: string;
        limit?: number;
    };
    url: '/notifications';
};

export type ListNotificationsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListNotificationsError = ListNotificationsErrors[keyof ListNotificationsErrors];

export type ListNotificationsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Notification>;
        nextCursor: string | null;
    };
};

export type ListNotificationsResponse = ListNotificationsResponses[keyof ListNotificationsResponses];

export type CountUnreadNotificationsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/notifications/unread-count';
};

export type CountUnreadNotificationsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CountUnreadNotificationsError = CountUnreadNotificationsErrors[keyof CountUnreadNotificationsErrors];

export type CountUnreadNotificationsResponses = {
    /**
     * Default Response
     */
    200: {
        unreadCount: number;
    };
};

export type CountUnreadNotificationsResponse = CountUnreadNotificationsResponses[keyof CountUnreadNotificationsResponses];

export type MarkNotificationsReadData = {
    body: {
        firstId: number;
        lastId: number;
    };
    path?: never;
    query?: never;
    url: '/notifications/read';
};

export type MarkNotificationsReadErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type MarkNotificationsReadError = MarkNotificationsReadErrors[keyof MarkNotificationsReadErrors];

export type MarkNotificationsReadResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type MarkNotificationsReadResponse = MarkNotificationsReadResponses[keyof MarkNotificationsReadResponses];

export type ListIncomeEntriesData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        cursor?: string;
        limit?: number;
    };
    url: '/income';
};

export type ListIncomeEntriesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListIncomeEntriesError = ListIncomeEntriesErrors[keyof ListIncomeEntriesErrors];

export type ListIncomeEntriesResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<IncomeEntry>;
        nextCursor: string | null;
    };
};

export type ListIncomeEntriesResponse = ListIncomeEntriesResponses[keyof ListIncomeEntriesResponses];

export type CreateIncomeEntryData = {
    body: {
        category: IncomeCategoryInput;
        amount: number;
        date: string;
        method?: PaymentMethodInput | null;
        note?: string | null;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/income';
};

export type CreateIncomeEntryErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CreateIncomeEntryError = CreateIncomeEntryErrors[keyof CreateIncomeEntryErrors];

export type CreateIncomeEntryResponses = {
    /**
     * Default Response
     */
    201: IncomeEntry;
};

export type CreateIncomeEntryResponse = CreateIncomeEntryResponses[keyof CreateIncomeEntryResponses];

export type DeleteIncomeEntryData = {
    body: {
        version: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/income/{id}';
};

export type DeleteIncomeEntryErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DeleteIncomeEntryError = DeleteIncomeEntryErrors[keyof DeleteIncomeEntryErrors];

export type DeleteIncomeEntryResponses = {
    /**
     * Default Response
     */
    200: IncomeEntry;
};

export type DeleteIncomeEntryResponse = DeleteIncomeEntryResponses[keyof DeleteIncomeEntryResponses];

export type GetIncomeEntryData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/income/{id}';
};

export type GetIncomeEntryErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetIncomeEntryError = GetIncomeEntryErrors[keyof GetIncomeEntryErrors];

export type GetIncomeEntryResponses = {
    /**
     * Default Response
     */
    200: IncomeEntry;
};

export type GetIncomeEntryResponse = GetIncomeEntryResponses[keyof GetIncomeEntryResponses];

export type UpdateIncomeEntryData = {
    body: {
        category?: IncomeCategoryInput;
        amount?: number;
        date?: string;
        method?: PaymentMethodInput | null;
        note?: string | null;
        version: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/income/{id}';
};

export type UpdateIncomeEntryErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdateIncomeEntryError = UpdateIncomeEntryErrors[keyof UpdateIncomeEntryErrors];

export type UpdateIncomeEntryResponses = {
    /**
     * Default Response
     */
    200: IncomeEntry;
};

export type UpdateIncomeEntryResponse = UpdateIncomeEntryResponses[keyof UpdateIncomeEntryResponses];

export type ListJobTicksData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        date: string;
    };
    url: '/job-ticks';
};

export type ListJobTicksErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListJobTicksError = ListJobTicksErrors[keyof ListJobTicksErrors];

export type ListJobTicksResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<JobTick>;
    };
};

export type ListJobTicksResponse = ListJobTicksResponses[keyof ListJobTicksResponses];

export type ListJobDaysData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        month: string;
    };
    url: '/job-ticks/days';
};

export type ListJobDaysErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListJobDaysError = ListJobDaysErrors[keyof ListJobDaysErrors];

export type ListJobDaysResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<JobDay>;
    };
};

export type ListJobDaysResponse = ListJobDaysResponses[keyof ListJobDaysResponses];

export type JoinBuildingData = {
    body: {
        code: string;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query?: never;
    url: '/join';
};

export type JoinBuildingErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type JoinBuildingError = JoinBuildingErrors[keyof JoinBuildingErrors];

export type JoinBuildingResponses = {
    /**
     * Default Response
     */
    200: Building;
};

export type JoinBuildingResponse = JoinBuildingResponses[keyof JoinBuildingResponses];

export type JoinOwnFlatData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/flats/{id}/join';
};

export type JoinOwnFlatErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type JoinOwnFlatError = JoinOwnFlatErrors[keyof JoinOwnFlatErrors];

export type JoinOwnFlatResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type JoinOwnFlatResponse = JoinOwnFlatResponses[keyof JoinOwnFlatResponses];

export type CreateJoinCodeData = {
    body: {
        role: JoinCodeRoleInput;
        phone: string;
        /**
         * Ignored for role caretaker
         */
        flatId?: string | null;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/join-codes';
};

export type CreateJoinCodeErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CreateJoinCodeError = CreateJoinCodeErrors[keyof CreateJoinCodeErrors];

export type CreateJoinCodeResponses = {
    /**
     * Default Response
     */
    201: JoinCode;
};

export type CreateJoinCodeResponse = CreateJoinCodeResponses[keyof CreateJoinCodeResponses];

export type RevokeJoinCodeData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/join-codes/{id}';
};

export type RevokeJoinCodeErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RevokeJoinCodeError = RevokeJoinCodeErrors[keyof RevokeJoinCodeErrors];

export type RevokeJoinCodeResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type RevokeJoinCodeResponse = RevokeJoinCodeResponses[keyof RevokeJoinCodeResponses];

export type ListLeviesData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        cursor?: string;
        limit?: number;
    };
    url: '/levies';
};

export type ListLeviesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListLeviesError = ListLeviesErrors[keyof ListLeviesErrors];

export type ListLeviesResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Levy>;
        nextCursor: string | null;
    };
};

export type ListLeviesResponse = ListLeviesResponses[keyof ListLeviesResponses];

export type CreateLevyData = {
    body: {
        name: string;
        /**
         * The charge per flat
         */
        amount: number;
        dueDate: string;
        blockId?: string;
        flatIds?: Array<string>;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/levies';
};

export type CreateLevyErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CreateLevyError = CreateLevyErrors[keyof CreateLevyErrors];

export type CreateLevyResponses = {
    /**
     * Default Response
     */
    201: Levy;
};

export type CreateLevyResponse = CreateLevyResponses[keyof CreateLevyResponses];

export type CancelLevyData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/levies/{id}';
};

export type CancelLevyErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CancelLevyError = CancelLevyErrors[keyof CancelLevyErrors];

export type CancelLevyResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type CancelLevyResponse = CancelLevyResponses[keyof CancelLevyResponses];

export type GetLevyData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/levies/{id}';
};

export type GetLevyErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetLevyError = GetLevyErrors[keyof GetLevyErrors];

export type GetLevyResponses = {
    /**
     * Default Response
     */
    200: LevyDetail;
};

export type GetLevyResponse = GetLevyResponses[keyof GetLevyResponses];

export type ListMembersData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/members';
};

export type ListMembersErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListMembersError = ListMembersErrors[keyof ListMembersErrors];

export type ListMembersResponses = {
    /**
     * Default Response
     */
    200: MemberList;
};

export type ListMembersResponse = ListMembersResponses[keyof ListMembersResponses];

export type ListHouseholdsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/households';
};

export type ListHouseholdsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListHouseholdsError = ListHouseholdsErrors[keyof ListHouseholdsErrors];

export type ListHouseholdsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Household>;
    };
};

export type ListHouseholdsResponse = ListHouseholdsResponses[keyof ListHouseholdsResponses];

export type GetHouseholdData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/flats/{id}/household';
};

export type GetHouseholdErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetHouseholdError = GetHouseholdErrors[keyof GetHouseholdErrors];

export type GetHouseholdResponses = {
    /**
     * Default Response
     */
    200: Household;
};

export type GetHouseholdResponse = GetHouseholdResponses[keyof GetHouseholdResponses];

export type ListOwnTenantsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/tenants';
};

export type ListOwnTenantsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListOwnTenantsError = ListOwnTenantsErrors[keyof ListOwnTenantsErrors];

export type ListOwnTenantsResponses = {
    /**
     * Default Response
     */
    200: TenantList;
};

export type ListOwnTenantsResponse = ListOwnTenantsResponses[keyof ListOwnTenantsResponses];

export type RemoveMemberData = {
    body?: never;
    path: {
        userId: string;
    };
    query: {
        buildingId: string;
    };
    url: '/members/{userId}';
};

export type RemoveMemberErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RemoveMemberError = RemoveMemberErrors[keyof RemoveMemberErrors];

export type RemoveMemberResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type RemoveMemberResponse = RemoveMemberResponses[keyof RemoveMemberResponses];

export type RemoveFlatResidentData = {
    body?: never;
    path: {
        id: string;
        userId: string;
    };
    query: {
        buildingId: string;
    };
    url: '/flats/{id}/residents/{userId}';
};

export type RemoveFlatResidentErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RemoveFlatResidentError = RemoveFlatResidentErrors[keyof RemoveFlatResidentErrors];

export type RemoveFlatResidentResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type RemoveFlatResidentResponse = RemoveFlatResidentResponses[keyof RemoveFlatResidentResponses];

export type LeaveBuildingData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/leave';
};

export type LeaveBuildingErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type LeaveBuildingError = LeaveBuildingErrors[keyof LeaveBuildingErrors];

export type LeaveBuildingResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type LeaveBuildingResponse = LeaveBuildingResponses[keyof LeaveBuildingResponses];

export type ListOpeningBalancesData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/opening-balances';
};

export type ListOpeningBalancesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListOpeningBalancesError = ListOpeningBalancesErrors[keyof ListOpeningBalancesErrors];

export type ListOpeningBalancesResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<FlatOpeningBalance>;
    };
};

export type ListOpeningBalancesResponse = ListOpeningBalancesResponses[keyof ListOpeningBalancesResponses];

export type SetOpeningBalancesData = {
    body: {
        items: Array<{
            flatId: string;
            /**
             * Positive for arrears, negative for an advance, 0 for neither
             */
            amount: number;
        }>;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/opening-balances';
};

export type SetOpeningBalancesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type SetOpeningBalancesError = SetOpeningBalancesErrors[keyof SetOpeningBalancesErrors];

export type SetOpeningBalancesResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type SetOpeningBalancesResponse = SetOpeningBalancesResponses[keyof SetOpeningBalancesResponses];

export type ListOverdueFlatsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/overdue';
};

export type ListOverdueFlatsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListOverdueFlatsError = ListOverdueFlatsErrors[keyof ListOverdueFlatsErrors];

export type ListOverdueFlatsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<UnpaidFlat>;
    };
};

export type ListOverdueFlatsResponse = ListOverdueFlatsResponses[keyof ListOverdueFlatsResponses];

export type ListPaymentsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        /**
         * Required for a resident
         */
        flatId?: string;
        cursor?: string;
        limit?: number;
    };
    url: '/payments';
};

export type ListPaymentsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListPaymentsError = ListPaymentsErrors[keyof ListPaymentsErrors];

export type ListPaymentsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Payment>;
        nextCursor: string | null;
    };
};

export type ListPaymentsResponse = ListPaymentsResponses[keyof ListPaymentsResponses];

export type RecordPaymentData = {
    body: {
        month: string;
        amount: number;
        method: PaymentMethodInput;
        paidOn: string;
        ref?: string | null;
        /**
         * Confirms a ref that is already recorded
         */
        allowDuplicateRef?: boolean;
        flatId: string;
        /**
         * Sets the flat's late fee for the month; 0 waives it. It is not added to amount.
         */
        lateFee?: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/payments';
};

export type RecordPaymentErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type RecordPaymentError = RecordPaymentErrors[keyof RecordPaymentErrors];

export type RecordPaymentResponses = {
    /**
     * Default Response
     */
    201: Payment;
};

export type RecordPaymentResponse = RecordPaymentResponses[keyof RecordPaymentResponses];

export type PreviewPaymentData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        flatId: string;
        month: string;
        amount: number;
        paidOn?: string;
        lateFee?: number;
    };
    url: '/payments/preview';
};

export type PreviewPaymentErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type PreviewPaymentError = PreviewPaymentErrors[keyof PreviewPaymentErrors];

export type PreviewPaymentResponses = {
    /**
     * Default Response
     */
    200: PaymentPreview;
};

export type PreviewPaymentResponse = PreviewPaymentResponses[keyof PreviewPaymentResponses];

export type DeletePaymentData = {
    body: {
        version: number;
        reason: string;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/payments/{id}';
};

export type DeletePaymentErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DeletePaymentError = DeletePaymentErrors[keyof DeletePaymentErrors];

export type DeletePaymentResponses = {
    /**
     * Default Response
     */
    200: Payment;
};

export type DeletePaymentResponse = DeletePaymentResponses[keyof DeletePaymentResponses];

export type GetPaymentData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/payments/{id}';
};

export type GetPaymentErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetPaymentError = GetPaymentErrors[keyof GetPaymentErrors];

export type GetPaymentResponses = {
    /**
     * Default Response
     */
    200: PaymentDetail;
};

export type GetPaymentResponse = GetPaymentResponses[keyof GetPaymentResponses];

export type UpdatePaymentData = {
    body: {
        month?: string;
        amount?: number;
        method?: PaymentMethodInput;
        paidOn?: string;
        ref?: string | null;
        /**
         * Confirms a ref that is already recorded
         */
        allowDuplicateRef?: boolean;
        version: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/payments/{id}';
};

export type UpdatePaymentErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdatePaymentError = UpdatePaymentErrors[keyof UpdatePaymentErrors];

export type UpdatePaymentResponses = {
    /**
     * Default Response
     */
    200: Payment;
};

export type UpdatePaymentResponse = UpdatePaymentResponses[keyof UpdatePaymentResponses];

export type CollectPaymentsData = {
    body: {
        month: string;
        method: PaymentMethodInput;
        paidOn: string;
        items: Array<{
            flatId: string;
            amount: number;
        }>;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/payments/bulk';
};

export type CollectPaymentsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CollectPaymentsError = CollectPaymentsErrors[keyof CollectPaymentsErrors];

export type CollectPaymentsResponses = {
    /**
     * Default Response
     */
    200: {
        results: Array<BulkPaymentResult>;
    };
};

export type CollectPaymentsResponse = CollectPaymentsResponses[keyof CollectPaymentsResponses];

export type DeleteAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type DeleteAccountErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DeleteAccountError = DeleteAccountErrors[keyof DeleteAccountErrors];

export type DeleteAccountResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];

export type GetProfileData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type GetProfileErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetProfileError = GetProfileErrors[keyof GetProfileErrors];

export type GetProfileResponses = {
    /**
     * Default Response
     */
    200: Profile;
};

export type GetProfileResponse = GetProfileResponses[keyof GetProfileResponses];

export type UpdateProfileData = {
    body: {
        name?: string;
        email?: string | null;
        showPhone?: boolean;
        language?: LanguageInput;
    };
    path?: never;
    query?: never;
    url: '/me';
};

export type UpdateProfileErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdateProfileError = UpdateProfileErrors[keyof UpdateProfileErrors];

export type UpdateProfileResponses = {
    /**
     * Default Response
     */
    200: Profile;
};

export type UpdateProfileResponse = UpdateProfileResponses[keyof UpdateProfileResponses];

export type CancelScheduledRatesData = {
    body: {
        effectiveMonth: string;
        /**
         * Omitted for the building's rate
         */
        flatIds?: Array<string>;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/rates';
};

export type CancelScheduledRatesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CancelScheduledRatesError = CancelScheduledRatesErrors[keyof CancelScheduledRatesErrors];

export type CancelScheduledRatesResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type CancelScheduledRatesResponse = CancelScheduledRatesResponses[keyof CancelScheduledRatesResponses];

export type ListFlatRatesData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/rates';
};

export type ListFlatRatesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListFlatRatesError = ListFlatRatesErrors[keyof ListFlatRatesErrors];

export type ListFlatRatesResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<FlatRate>;
    };
};

export type ListFlatRatesResponse = ListFlatRatesResponses[keyof ListFlatRatesResponses];

export type SetFlatRatesData = {
    body: {
        /**
         * Defaults to next month. An earlier month reprices the dues issued since.
         */
        effectiveMonth?: string;
        items: Array<{
            flatId: string;
            /**
             * Null returns the flat to the building's rate
             */
            amount: number | null;
        }>;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/rates';
};

export type SetFlatRatesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type SetFlatRatesError = SetFlatRatesErrors[keyof SetFlatRatesErrors];

export type SetFlatRatesResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type SetFlatRatesResponse = SetFlatRatesResponses[keyof SetFlatRatesResponses];

export type PreviewRepricingData = {
    body: {
        effectiveMonth: string;
        /**
         * Omitted for the building's rate
         */
        flatIds?: Array<string>;
        /**
         * Null returns the flat to the building's rate
         */
        amount: number | null;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/rates/preview';
};

export type PreviewRepricingErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type PreviewRepricingError = PreviewRepricingErrors[keyof PreviewRepricingErrors];

export type PreviewRepricingResponses = {
    /**
     * Default Response
     */
    200: RepricingPreview;
};

export type PreviewRepricingResponse = PreviewRepricingResponses[keyof PreviewRepricingResponses];

export type SaveReadingsData = {
    body: {
        month: string;
        items: Array<{
            flatId: string;
            reading: number;
        }>;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/readings/bulk';
};

export type SaveReadingsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type SaveReadingsError = SaveReadingsErrors[keyof SaveReadingsErrors];

export type SaveReadingsResponses = {
    /**
     * Default Response
     */
    200: {
        results: Array<{
            flatId: string;
            status: 'saved' | 'failed';
            errorCode?: ErrorCode;
        }>;
    };
};

export type SaveReadingsResponse = SaveReadingsResponses[keyof SaveReadingsResponses];

export type CorrectReadingData = {
    body: {
        flatId: string;
        month: string;
        reading?: number | null;
        previousReading?: number | null;
        replacement?: {
            oldMeterFinal: number;
            newMeterFirst: number;
        } | null;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/readings';
};

export type CorrectReadingErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CorrectReadingError = CorrectReadingErrors[keyof CorrectReadingErrors];

export type CorrectReadingResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type CorrectReadingResponse = CorrectReadingResponses[keyof CorrectReadingResponses];

export type DownloadReceiptData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/payments/{id}/receipt';
};

export type DownloadReceiptErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DownloadReceiptError = DownloadReceiptErrors[keyof DownloadReceiptErrors];

export type DownloadReceiptResponses = {
    /**
     * Default Response
     */
    200: Blob | File;
};

export type DownloadReceiptResponse = DownloadReceiptResponses[keyof DownloadReceiptResponses];

export type DownloadFlatStatementData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/flats/{id}/statement/pdf';
};

export type DownloadFlatStatementErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DownloadFlatStatementError = DownloadFlatStatementErrors[keyof DownloadFlatStatementErrors];

export type DownloadFlatStatementResponses = {
    /**
     * Default Response
     */
    200: Blob | File;
};

export type DownloadFlatStatementResponse = DownloadFlatStatementResponses[keyof DownloadFlatStatementResponses];

export type SendRemindersData = {
    body: {
        flatIds: Array<string>;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/reminders';
};

export type SendRemindersErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type SendRemindersError = SendRemindersErrors[keyof SendRemindersErrors];

export type SendRemindersResponses = {
    /**
     * Default Response
     */
    200: {
        results: Array<ReminderResult>;
    };
};

export type SendRemindersResponse = SendRemindersResponses[keyof SendRemindersResponses];

export type DownloadMonthlyReportData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        month: string;
        blockId?: string;
    };
    url: '/reports/monthly';
};

export type DownloadMonthlyReportErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DownloadMonthlyReportError = DownloadMonthlyReportErrors[keyof DownloadMonthlyReportErrors];

export type DownloadMonthlyReportResponses = {
    /**
     * Default Response
     */
    200: Blob | File;
};

export type DownloadMonthlyReportResponse = DownloadMonthlyReportResponses[keyof DownloadMonthlyReportResponses];

export type GetMonthlyReportSummaryData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        month: string;
        blockId?: string;
    };
    url: '/reports/monthly/summary';
};

export type GetMonthlyReportSummaryErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetMonthlyReportSummaryError = GetMonthlyReportSummaryErrors[keyof GetMonthlyReportSummaryErrors];

export type GetMonthlyReportSummaryResponses = {
    /**
     * Default Response
     */
    200: ReportSummary;
};

export type GetMonthlyReportSummaryResponse = GetMonthlyReportSummaryResponses[keyof GetMonthlyReportSummaryResponses];

export type DownloadYearlyReportData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        /**
         * 2026 is April 2026 to March 2027
         */
        year: number;
    };
    url: '/reports/yearly';
};

export type DownloadYearlyReportErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DownloadYearlyReportError = DownloadYearlyReportErrors[keyof DownloadYearlyReportErrors];

export type DownloadYearlyReportResponses = {
    /**
     * Default Response
     */
    200: Blob | File;
};

export type DownloadYearlyReportResponse = DownloadYearlyReportResponses[keyof DownloadYearlyReportResponses];

export type GetYearlyReportSummaryData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        /**
         * 2026 is April 2026 to March 2027
         */
        year: number;
    };
    url: '/reports/yearly/summary';
};

export type GetYearlyReportSummaryErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetYearlyReportSummaryError = GetYearlyReportSummaryErrors[keyof GetYearlyReportSummaryErrors];

export type GetYearlyReportSummaryResponses = {
    /**
     * Default Response
     */
    200: ReportSummary;
};

export type GetYearlyReportSummaryResponse = GetYearlyReportSummaryResponses[keyof GetYearlyReportSummaryResponses];

export type ListRequestsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        state?: 'open' | 'in_progress' | 'done' | 'closed';
        cursor?: string;
        limit?: number;
    };
    url: '/requests';
};

export type ListRequestsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListRequestsError = ListRequestsErrors[keyof ListRequestsErrors];

export type ListRequestsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<MaintenanceRequest>;
        nextCursor: string | null;
    };
};

export type ListRequestsResponse = ListRequestsResponses[keyof ListRequestsResponses];

export type CreateRequestData = {
    body: {
        /**
         * A flat that the user owns or rents
         */
        flatId: string;
        title: string;
        description?: string | null;
        /**
         * The photo: an id from POST /files
         */
        fileId?: string | null;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/requests';
};

export type CreateRequestErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CreateRequestError = CreateRequestErrors[keyof CreateRequestErrors];

export type CreateRequestResponses = {
    /**
     * Default Response
     */
    201: MaintenanceRequest;
};

export type CreateRequestResponse = CreateRequestResponses[keyof CreateRequestResponses];

export type CountRequestsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/requests/counts';
};

export type CountRequestsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CountRequestsError = CountRequestsErrors[keyof CountRequestsErrors];

export type CountRequestsResponses = {
    /**
     * Default Response
     */
    200: RequestCounts;
};

export type CountRequestsResponse = CountRequestsResponses[keyof CountRequestsResponses];

export type GetRequestData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/requests/{id}';
};

export type GetRequestErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetRequestError = GetRequestErrors[keyof GetRequestErrors];

export type GetRequestResponses = {
    /**
     * Default Response
     */
    200: RequestDetail;
};

export type GetRequestResponse = GetRequestResponses[keyof GetRequestResponses];

export type UpdateRequestData = {
    body: {
        version: number;
        state?: RequestStateInput;
        note?: string | null;
        vendorId?: string | null;
        cost?: number | null;
        /**
         * Records the cost as a repair expense, unless the request already has one
         */
        expense?: {
            date: string;
            method?: PaymentMethodInput | null;
            note?: string | null;
        };
        /**
         * Checked when cost or vendorId is applied to the linked expense
         */
        expenseVersion?: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/requests/{id}';
};

export type UpdateRequestErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdateRequestError = UpdateRequestErrors[keyof UpdateRequestErrors];

export type UpdateRequestResponses = {
    /**
     * Default Response
     */
    200: MaintenanceRequest;
};

export type UpdateRequestResponse = UpdateRequestResponses[keyof UpdateRequestResponses];

export type GetSettingsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/settings';
};

export type GetSettingsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetSettingsError = GetSettingsErrors[keyof GetSettingsErrors];

export type GetSettingsResponses = {
    /**
     * Default Response
     */
    200: Settings;
};

export type GetSettingsResponse = GetSettingsResponses[keyof GetSettingsResponses];

export type UpdateSettingsData = {
    body: {
        name?: string;
        upiId?: string | null;
        dueAmount?: number;
        corpusOpening?: number;
        lateFeeEnabled?: boolean;
        lateFee?: number;
        dueDay?: number;
        reminderStartDay?: number;
        reminderEveryDays?: number;
        /**
         * Defaults to next month. An earlier month reprices the dues issued since.
         */
        effectiveMonth?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/settings';
};

export type UpdateSettingsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdateSettingsError = UpdateSettingsErrors[keyof UpdateSettingsErrors];

export type UpdateSettingsResponses = {
    /**
     * Default Response
     */
    200: Settings;
};

export type UpdateSettingsResponse = UpdateSettingsResponses[keyof UpdateSettingsResponses];

export type PreviewScheduleData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        dueDay: number;
        reminderStartDay: number;
        reminderEveryDays: number;
    };
    url: '/settings/schedule-preview';
};

export type PreviewScheduleErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type PreviewScheduleError = PreviewScheduleErrors[keyof PreviewScheduleErrors];

export type PreviewScheduleResponses = {
    /**
     * Default Response
     */
    200: SchedulePreview;
};

export type PreviewScheduleResponse = PreviewScheduleResponses[keyof PreviewScheduleResponses];

export type ListSplitsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        /**
         * pending: the member owes or is owed an amount
         */
        status?: 'all' | 'pending';
        cursor?: string;
        limit?: number;
    };
    url: '/splits';
};

export type ListSplitsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListSplitsError = ListSplitsErrors[keyof ListSplitsErrors];

export type ListSplitsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Split>;
        nextCursor: string | null;
    };
};

export type ListSplitsResponse = ListSplitsResponses[keyof ListSplitsResponses];

export type CreateSplitData = {
    body: {
        title: string;
        total: number;
        method: 'equal';
        shares: Array<{
            userId: string;
        }>;
    } | {
        title: string;
        total: number;
        method: 'custom';
        shares: Array<{
            userId: string;
            amount: number;
        }>;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/splits';
};

export type CreateSplitErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CreateSplitError = CreateSplitErrors[keyof CreateSplitErrors];

export type CreateSplitResponses = {
    /**
     * Default Response
     */
    201: SplitDetail;
};

export type CreateSplitResponse = CreateSplitResponses[keyof CreateSplitResponses];

export type GetSplitTotalsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/splits/totals';
};

export type GetSplitTotalsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetSplitTotalsError = GetSplitTotalsErrors[keyof GetSplitTotalsErrors];

export type GetSplitTotalsResponses = {
    /**
     * Default Response
     */
    200: SplitTotals;
};

export type GetSplitTotalsResponse = GetSplitTotalsResponses[keyof GetSplitTotalsResponses];

export type ListSplitParticipantsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/splits/participants';
};

export type ListSplitParticipantsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListSplitParticipantsError = ListSplitParticipantsErrors[keyof ListSplitParticipantsErrors];

export type ListSplitParticipantsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<SplitParticipant>;
    };
};

export type ListSplitParticipantsResponse = ListSplitParticipantsResponses[keyof ListSplitParticipantsResponses];

export type PreviewEqualSharesData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        total: number;
        participantCount: number;
    };
    url: '/splits/preview';
};

export type PreviewEqualSharesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type PreviewEqualSharesError = PreviewEqualSharesErrors[keyof PreviewEqualSharesErrors];

export type PreviewEqualSharesResponses = {
    /**
     * Default Response
     */
    200: EqualShares;
};

export type PreviewEqualSharesResponse = PreviewEqualSharesResponses[keyof PreviewEqualSharesResponses];

export type DeleteSplitData = {
    body?: never;
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/splits/{id}';
};

export type DeleteSplitErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type DeleteSplitError = DeleteSplitErrors[keyof DeleteSplitErrors];

export type DeleteSplitResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type DeleteSplitResponse = DeleteSplitResponses[keyof DeleteSplitResponses];

export type GetSplitData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/splits/{id}';
};

export type GetSplitErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetSplitError = GetSplitErrors[keyof GetSplitErrors];

export type GetSplitResponses = {
    /**
     * Default Response
     */
    200: SplitDetail;
};

export type GetSplitResponse = GetSplitResponses[keyof GetSplitResponses];

export type UpdateSplitData = {
    body: {
        title: string;
        total: number;
        method: 'equal';
        shares: Array<{
            userId: string;
        }>;
        version: number;
    } | {
        title: string;
        total: number;
        method: 'custom';
        shares: Array<{
            userId: string;
            amount: number;
        }>;
        version: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/splits/{id}';
};

export type UpdateSplitErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdateSplitError = UpdateSplitErrors[keyof UpdateSplitErrors];

export type UpdateSplitResponses = {
    /**
     * Default Response
     */
    200: SplitDetail;
};

export type UpdateSplitResponse = UpdateSplitResponses[keyof UpdateSplitResponses];

export type SetShareSettledData = {
    body: {
        settled: boolean;
    };
    path: {
        id: string;
        userId: string;
    };
    query: {
        buildingId: string;
    };
    url: '/splits/{id}/shares/{userId}';
};

export type SetShareSettledErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type SetShareSettledError = SetShareSettledErrors[keyof SetShareSettledErrors];

export type SetShareSettledResponses = {
    /**
     * Default Response
     */
    204: void;
};

export type SetShareSettledResponse = SetShareSettledResponses[keyof SetShareSettledResponses];

export type ListVendorsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/vendors';
};

export type ListVendorsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListVendorsError = ListVendorsErrors[keyof ListVendorsErrors];

export type ListVendorsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Vendor>;
    };
};

export type ListVendorsResponse = ListVendorsResponses[keyof ListVendorsResponses];

export type CreateVendorData = {
    body: {
        name: string;
        trade: string;
        phone?: string | null;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/vendors';
};

export type CreateVendorErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type CreateVendorError = CreateVendorErrors[keyof CreateVendorErrors];

export type CreateVendorResponses = {
    /**
     * Default Response
     */
    201: Vendor;
};

export type CreateVendorResponse = CreateVendorResponses[keyof CreateVendorResponses];

export type ArchiveVendorData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/vendors/{id}';
};

export type ArchiveVendorErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ArchiveVendorError = ArchiveVendorErrors[keyof ArchiveVendorErrors];

export type ArchiveVendorResponses = {
    /**
     * Default Response
     */
    200: Vendor;
};

export type ArchiveVendorResponse = ArchiveVendorResponses[keyof ArchiveVendorResponses];

export type GetVendorData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/vendors/{id}';
};

export type GetVendorErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetVendorError = GetVendorErrors[keyof GetVendorErrors];

export type GetVendorResponses = {
    /**
     * Default Response
     */
    200: Vendor;
};

export type GetVendorResponse = GetVendorResponses[keyof GetVendorResponses];

export type UpdateVendorData = {
    body: {
        name?: string;
        trade?: string;
        phone?: string | null;
        version: number;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/vendors/{id}';
};

export type UpdateVendorErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdateVendorError = UpdateVendorErrors[keyof UpdateVendorErrors];

export type UpdateVendorResponses = {
    /**
     * Default Response
     */
    200: Vendor;
};

export type UpdateVendorResponse = UpdateVendorResponses[keyof UpdateVendorResponses];

export type ListVisitorsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        cursor?: string;
        limit?: number;
    };
    url: '/visitors';
};

export type ListVisitorsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListVisitorsError = ListVisitorsErrors[keyof ListVisitorsErrors];

export type ListVisitorsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Visitor>;
        nextCursor: string | null;
    };
};

export type ListVisitorsResponse = ListVisitorsResponses[keyof ListVisitorsResponses];

export type ListOwnVisitorsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        cursor?: string;
        limit?: number;
    };
    url: '/visitors/mine';
};

export type ListOwnVisitorsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListOwnVisitorsError = ListOwnVisitorsErrors[keyof ListOwnVisitorsErrors];

export type ListOwnVisitorsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<Visitor>;
        nextCursor: string | null;
    };
};

export type ListOwnVisitorsResponse = ListOwnVisitorsResponses[keyof ListOwnVisitorsResponses];

export type GetWaterMonthData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        month?: string;
    };
    url: '/water';
};

export type GetWaterMonthErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetWaterMonthError = GetWaterMonthErrors[keyof GetWaterMonthErrors];

export type GetWaterMonthResponses = {
    /**
     * Default Response
     */
    200: WaterMonth;
};

export type GetWaterMonthResponse = GetWaterMonthResponses[keyof GetWaterMonthResponses];

export type PreviewWaterBillData = {
    body: {
        month: string;
        totalCost: number;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/water/preview';
};

export type PreviewWaterBillErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type PreviewWaterBillError = PreviewWaterBillErrors[keyof PreviewWaterBillErrors];

export type PreviewWaterBillResponses = {
    /**
     * Default Response
     */
    200: WaterPreview;
};

export type PreviewWaterBillResponse = PreviewWaterBillResponses[keyof PreviewWaterBillResponses];

export type ListWaterBillsData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        cursor?: string;
        limit?: number;
    };
    url: '/water/bills';
};

export type ListWaterBillsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListWaterBillsError = ListWaterBillsErrors[keyof ListWaterBillsErrors];

export type ListWaterBillsResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<WaterBill>;
        nextCursor: string | null;
    };
};

export type ListWaterBillsResponse = ListWaterBillsResponses[keyof ListWaterBillsResponses];

export type GetWaterBillData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/water/bills/{id}';
};

export type GetWaterBillErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type GetWaterBillError = GetWaterBillErrors[keyof GetWaterBillErrors];

export type GetWaterBillResponses = {
    /**
     * Default Response
     */
    200: WaterBillDetail;
};

export type GetWaterBillResponse = GetWaterBillResponses[keyof GetWaterBillResponses];

export type ListFlatWaterSharesData = {
    body?: never;
    path?: never;
    query: {
        buildingId: string;
        cursor?: string;
        limit?: number;
        flatId: string;
    };
    url: '/water/shares';
};

export type ListFlatWaterSharesErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ListFlatWaterSharesError = ListFlatWaterSharesErrors[keyof ListFlatWaterSharesErrors];

export type ListFlatWaterSharesResponses = {
    /**
     * Default Response
     */
    200: {
        items: Array<FlatWaterShare>;
        nextCursor: string | null;
    };
};

export type ListFlatWaterSharesResponse = ListFlatWaterSharesResponses[keyof ListFlatWaterSharesResponses];

export type PostWaterBillData = {
    body: {
        month: string;
        totalCost: number;
        previewHash: string;
        billingMonth?: string;
    };
    headers?: {
        'idempotency-key'?: string;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/water/post';
};

export type PostWaterBillErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type PostWaterBillError = PostWaterBillErrors[keyof PostWaterBillErrors];

export type PostWaterBillResponses = {
    /**
     * Default Response
     */
    201: WaterBillDetail;
};

export type PostWaterBillResponse = PostWaterBillResponses[keyof PostWaterBillResponses];

export type ReverseWaterBillData = {
    body?: never;
    headers?: {
        'idempotency-key'?: string;
    };
    path: {
        id: string;
    };
    query: {
        buildingId: string;
    };
    url: '/water/bills/{id}/reverse';
};

export type ReverseWaterBillErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type ReverseWaterBillError = ReverseWaterBillErrors[keyof ReverseWaterBillErrors];

export type ReverseWaterBillResponses = {
    /**
     * Default Response
     */
    200: WaterBill;
};

export type ReverseWaterBillResponse = ReverseWaterBillResponses[keyof ReverseWaterBillResponses];

export type UpdateWaterSettingsData = {
    body: {
        hasMeters: boolean;
    };
    path?: never;
    query: {
        buildingId: string;
    };
    url: '/water/settings';
};

export type UpdateWaterSettingsErrors = {
    /**
     * Default Response
     */
    default: ErrorResponse;
};

export type UpdateWaterSettingsError = UpdateWaterSettingsErrors[keyof UpdateWaterSettingsErrors];

export type UpdateWaterSettingsResponses = {
    /**
     * Default Response
     */
    200: {
        hasMeters: boolean;
    };
};

export type UpdateWaterSettingsResponse = UpdateWaterSettingsResponses[keyof UpdateWaterSettingsResponses];

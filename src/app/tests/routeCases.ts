import type { DemoUser } from '../../../dev/testing/testUsers';

type ParamList = ReactNavigation.RootParamList;

export interface RouteCase<Params = object | undefined> {
  params?: Params;
  /** Part of a text or of an input's value that appears when the screen has loaded. */
  expectedText: string;
  /** Set when the input is so short that leaving discards it without a prompt. */
  isUnguarded?: boolean;
}

type TabName = 'Home' | 'Collections' | 'Expenses' | 'Notices' | 'Requests' | 'Splits' | 'More';

export type RouteCases = { [Name in keyof ParamList]?: RouteCase<ParamList[Name]> } & {
  [Name in TabName | 'Welcome']?: RouteCase;
};

const MONTH = '2027-01';

async function getFirstItem<Item>(
  request: Promise<{ data: { items: Item[] } }>,
  isMatch: (item: Item) => unknown = () => true,
) {
  return (await request).data.items.find(isMatch)!;
}

export const AUTH_CASES: RouteCases = {
  SignIn: { expectedText: 'Mobile number' },
  VerifyCode: {
    params: { phone: '+919000000101' },
    expectedText: '90000 00101',
    isUnguarded: true,
  },
};

export const ACCOUNT_CASES: RouteCases = {
  Join: { expectedText: 'Join code', isUnguarded: true },
  BuildingPicker: { expectedText: 'Join with a code' },
  CreateBuilding: { expectedText: 'Building name' },
  LeaveBuilding: { expectedText: 'Your access ends at once' },
  Privacy: { expectedText: 'What Nilayam keeps' },
};

export async function buildCaretakerCases({ api, query }: DemoUser): Promise<RouteCases> {
  const flat = (await api.getCaretakerSnapshot({ query })).data.flats[0]!;

  return {
    ...ACCOUNT_CASES,
    Profile: { expectedText: 'Ramesh' },
    CaretakerHome: { expectedText: 'Ramesh' },
    CaretakerJobs: { expectedText: 'Sweeping' },
    CaretakerVisitors: { expectedText: 'A-101' },
    CaretakerAddVisitor: {
      params: { flatId: flat.id, flatLabel: 'A-101' },
      expectedText: 'Delivery',
    },
    CaretakerVisitorLog: { expectedText: 'Amazon' },
    CaretakerMeter: { expectedText: 'A-101' },
    CaretakerReading: { params: { flatId: flat.id, month: '2026-12' }, expectedText: '403' },
    CaretakerReportProblem: { expectedText: 'Take photo' },
    CaretakerProblems: { expectedText: 'pump room' },
    CaretakerQueue: { expectedText: 'Everything is sent' },
  };
}

/** The screens that admins and residents share, opened on records that `user` may read. */
export async function buildMemberCases(user: DemoUser): Promise<RouteCases> {
  const { api, query, name } = user;
  const flat = user.building.flats[0]!;
  const flatId = flat.id;
  const isRentedOut = flat.label === 'B-302';
  const announcement = await getFirstItem(api.listAnnouncements({ query }));
  const payment = await getFirstItem(api.listPayments({ query: { ...query, flatId } }));
  const expense = await getFirstItem(api.listExpenses({ query }), item => item.fileId && item.note);
  const request = await getFirstItem(api.listRequests({ query }));
  const split = await getFirstItem(api.listSplits({ query }));
  const vendor = await getFirstItem(api.listVendors({ query }));

  return {
    ...ACCOUNT_CASES,
    Home: { expectedText: '₹' },
    Requests: { expectedText: request.title },
    More: { expectedText: name },
    Profile: { expectedText: name },
    Announcements: { expectedText: announcement.title },
    Announcement: { params: { announcementId: announcement.id }, expectedText: announcement.title },
    Payment: { params: { paymentId: payment.id }, expectedText: flat.label },
    PaymentHistory: { params: { flat }, expectedText: `Receipt ${payment.receiptNumber}` },
    Pay: { params: { flatId }, expectedText: 'lakeview@examplebank' },
    FlatStatement: { params: { flatId }, expectedText: '₹2,500.00' },
    BuildingExpenses: { expectedText: 'Water tanker' },
    Expense: { params: { expenseId: expense.id }, expectedText: expense.note! },
    PhotoViewer: { params: { fileId: expense.fileId!, title: 'Bill' }, expectedText: 'Bill' },
    Finances: { expectedText: 'Corpus balance' },
    MyFlat: { expectedText: 'Corpus balance' },
    MyTenant: { expectedText: isRentedOut ? 'Karthik Rao' : 'No tenant yet' },
    Contacts: { expectedText: 'Meera Nair' },
    InviteMember: { params: { role: 'tenant', flat }, expectedText: flat.label },
    Inbox: { expectedText: 'Lake View Residency' },
    Request: { params: { requestId: request.id }, expectedText: request.title },
    RaiseRequest: { params: { flat }, expectedText: flat.label },
    MySplits: { expectedText: split.title },
    Split: { params: { splitId: split.id }, expectedText: split.title },
    SplitForm: { expectedText: 'Total' },
    Vendors: { expectedText: vendor.name },
    Vendor: { params: { vendorId: vendor.id }, expectedText: vendor.name },
    MyVisitors: { expectedText: isRentedOut ? 'No visitors' : 'Amazon' },
    Handovers: { expectedText: 'No handovers yet' },
    MyWater: { expectedText: 'November 2026' },
    Notices: { expectedText: announcement.title },
    Splits: { expectedText: split.title },
  };
}

async function buildMoneyCases({ api, query }: DemoUser): Promise<RouteCases> {
  const month = MONTH;
  const unpaidFlat = await getFirstItem(
    api.listCollections({ query: { ...query, month } }),
    item => item.status === 'pending',
  );
  const { flatId, flatLabel } = unpaidFlat;
  const due = await getFirstItem(api.listDues({ query: { ...query, flatId, month } }));
  const { id } = await getFirstItem(api.listPayments({ query }), item => !item.deleted);
  const { data: payment } = await api.getPayment({ query, path: { id } });
  const claim = await getFirstItem(api.listPendingClaims({ query }));
  const levy = await getFirstItem(api.listLevies({ query }));
  const rate = await getFirstItem(api.listFlatRates({ query }));
  const balance = await getFirstItem(api.listOpeningBalances({ query }));
  const group = await getFirstItem(api.listAuditGroups({ query: { ...query, entity: 'payment' } }));

  return {
    Collections: { expectedText: 'A-101' },
    QuickCollect: { params: { month, flats: [unpaidFlat] }, expectedText: flatLabel },
    RecordPayment: { params: { flatId, month }, expectedText: flatLabel },
    EditPayment: { params: { payment }, expectedText: payment.flatLabel },
    DeletePayment: { params: { payment }, expectedText: payment.flatLabel },
    Claims: { expectedText: claim.flatLabel },
    RejectClaims: { params: { claims: [claim] }, expectedText: claim.flatLabel },
    UpiId: { expectedText: 'lakeview@examplebank' },
    Overdue: { expectedText: 'B-401' },
    EditDue: { params: { flatId, month, dueId: due.id }, expectedText: flatLabel },
    Levies: { expectedText: levy.name },
    Levy: { params: { levyId: levy.id }, expectedText: levy.name },
    AddLevy: { expectedText: '40 flats' },
    FlatRates: { expectedText: rate.flatLabel },
    SetFlatRates: { params: { flats: [rate] }, expectedText: rate.flatLabel },
    OpeningBalances: { expectedText: balance.flatLabel },
    EditOpeningBalance: { params: { flat: balance }, expectedText: balance.flatLabel },
    AuditLog: { expectedText: 'K. Srinivas' },
    AuditGroup: { params: { group }, expectedText: group.newestEntry.flatLabel! },
    BankStatement: { expectedText: 'Choose a file' },
    Reports: { expectedText: 'Opening balance' },
  };
}

async function buildBookCases({ api, query }: DemoUser): Promise<RouteCases> {
  const expense = await getFirstItem(api.listExpenses({ query }), item => item.note);
  const entry = await getFirstItem(api.listIncomeEntries({ query }), item => item.note);
  const contract = await getFirstItem(api.listContracts({ query }));
  const vendor = await getFirstItem(api.listVendors({ query }));
  const bill = await getFirstItem(api.listWaterBills({ query }));
  const { month, flats } = (await api.getWaterMonth({ query })).data;

  return {
    Expenses: { expectedText: 'Water tanker' },
    AddExpense: { expectedText: 'Category' },
    EditExpense: { params: { expense }, expectedText: expense.note! },
    RepeatExpenses: { params: { month: MONTH }, expectedText: 'Caretaker salary' },
    OtherIncome: { expectedText: entry.note! },
    IncomeEntry: { params: { entryId: entry.id }, expectedText: entry.note! },
    IncomeForm: { params: { entry }, expectedText: entry.note! },
    Contracts: { expectedText: contract.title },
    Contract: { params: { contractId: contract.id }, expectedText: contract.title },
    ContractForm: { params: { mode: 'edit', contract }, expectedText: contract.title },
    VendorForm: { params: { vendor }, expectedText: vendor.name },
    WaterBilling: { expectedText: 'A-103' },
    EditReading: { params: { month, flat: flats[0]! }, expectedText: 'A-101' },
    WaterPreview: { params: { month, totalCost: 400_000 }, expectedText: 'A-103' },
    WaterBills: { expectedText: 'November 2026' },
    WaterBill: { params: { billId: bill.id }, expectedText: 'A-101' },
  };
}

async function buildBuildingCases({ api, query }: DemoUser): Promise<RouteCases> {
  const flat = await getFirstItem(api.listFlats({ query }), item => item.label === 'B-302');
  const owner = await getFirstItem(api.listMembers({ query }), item => item.name === 'Divya Menon');
  const block = await getFirstItem(api.listBlocks({ query }));
  const { id } = await getFirstItem(api.listAnnouncements({ query }));
  const { data: announcement } = await api.getAnnouncement({ query, path: { id } });
  const request = await getFirstItem(api.listRequests({ query }));
  const { data: settings } = await api.getSettings({ query });
  const successor = { userId: owner.userId, name: 'Divya Menon', isAdmin: false, flatLabels: [] };

  return {
    Flats: { expectedText: 'A-101' },
    Flat: { params: { flatId: flat.id }, expectedText: 'Divya Menon' },
    AddFlats: { expectedText: 'Flats per floor' },
    ImportFlats: { expectedText: 'Choose a file' },
    EditFlat: { params: { flat }, expectedText: 'Divya Menon' },
    Blocks: { expectedText: `${block.flatCount} flats` },
    BlockForm: { params: { block }, expectedText: 'Block name' },
    Members: { expectedText: 'A-101' },
    Member: { params: { userId: owner.userId }, expectedText: 'Divya Menon' },
    Household: { params: { flatId: flat.id }, expectedText: 'Karthik Rao' },
    ReplaceOwner: { params: { flat }, expectedText: 'B-302' },
    AppointAdmin: { expectedText: 'Anita Rao' },
    ChooseSuccessor: { expectedText: 'Anita Rao' },
    ReviewHandover: { params: { successor }, expectedText: 'Corpus balance' },
    PostAnnouncement: { expectedText: 'Title' },
    EditAnnouncement: { params: { announcement }, expectedText: announcement.title },
    UpdateRequest: { params: { request }, expectedText: request.title },
    CaretakerActivity: { expectedText: 'Sweeping' },
    Settings: { expectedText: '₹2,500.00' },
    BuildingName: { params: { settings }, expectedText: 'Lake View Residency' },
    CorpusOpening: { params: { settings }, expectedText: '3,25,000.00' },
    DueAmount: { params: { settings }, expectedText: '2,500.00' },
    LateFeeSettings: { params: { settings }, expectedText: '100.00' },
    ReminderSettings: { params: { settings }, expectedText: 'Due day' },
  };
}

export async function buildAdminCases(admin: DemoUser): Promise<RouteCases> {
  return {
    ...(await buildMemberCases(admin)),
    ...(await buildMoneyCases(admin)),
    ...(await buildBookCases(admin)),
    ...(await buildBuildingCases(admin)),
  };
}

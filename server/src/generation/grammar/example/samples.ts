import type { CellType } from '../../../formula/evaluation/types.ts';

/** Plausible values of one kind. A date is a number of days from today. */
export interface Sample {
  type: CellType;
  header: string;
  /** The singular nouns of the columns that hold such values. */
  nouns: string[];
  /** The first five are shown. Any others only help to recognize a literal of this kind. */
  values: (string | number | boolean)[];
}

function createSample(
  type: CellType,
  header: string,
  nouns: string,
  values: Sample['values'],
): Sample {
  return { type, header, nouns: nouns.split(/\s+/), values };
}

function createTexts(header: string, nouns: string, values: string): Sample {
  return createSample('text', header, nouns, values.split('|'));
}

function createTimes(header: string, nouns: string, hours: number[]): Sample {
  return createSample(
    'time',
    header,
    nouns,
    hours.map((hour) => hour / 24),
  );
}

const FIRST_NAMES =
  'Alex|Alice|Amy|Ann|Anna|Bob|Chris|Dan|Dana|David|Emma|Jane|Joe|John|Kim|Lee|Lisa|Mary|Mike|Omar|Sam|Sara|Sarah';

/** Where two samples share a noun or a value, the first is used. */
export const SAMPLES = {
  amount: createSample(
    'number',
    'Amount',
    'amount sale revenue total rent',
    [480, 900, 150, 1200, 320],
  ),
  price: createSample('number', 'Price', 'price fee charge bill subtotal', [24.5, 60, 18, 125, 42]),
  cost: createSample(
    'number',
    'Cost',
    'cost tip shipping discount rate hourly wage',
    [14, 45, 12, 80, 30],
  ),
  quantity: createSample(
    'number',
    'Units',
    'quantity unit stock count item sold credit level day night guest weight size goal visit distance mile km',
    [12, 20, 4, 30, 8],
  ),
  salary: createSample(
    'number',
    'Salary',
    'salary income',
    [42_000, 58_500, 36_000, 91_000, 67_000],
  ),
  score: createSample(
    'number',
    'Score',
    'score mark point test exam temperature',
    [82, 57, 94, 68, 75],
  ),
  rating: createSample('number', 'Rating', 'rating star gpa', [4, 2, 5, 3, 1]),
  age: createSample('number', 'Age', 'age', [34, 17, 52, 68, 25]),
  hours: createSample('number', 'Hours', 'hour hr', [38, 45, 20, 42, 32]),
  minutes: createSample('number', 'Minutes', 'minute min second', [135, 45, 90, 200, 62]),
  loan: createSample(
    'number',
    'Loan',
    'loan principal mortgage balance budget investment',
    [20_000, 8500, 150_000, 12_000, 45_000],
  ),
  years: createSample('number', 'Years', 'term year period', [5, 3, 25, 4, 10]),
  months: createSample('number', 'Month', 'month', [3, 12, 6, 1, 9]),
  calendarYear: createSample('number', 'Year', '', [2025, 2024, 2026, 2023, 2022]),
  value: createSample('number', 'Value', '', [12, 45, 7, 80, 28]),
  fraction: createSample('number', 'Value', '', [12.348, 7.5, 103.862, 48.127, 0.649]),
  large: createSample('number', 'Amount', '', [1234.56, 872.4, 15_960, 4549.99, 308]),
  signed: createSample('number', 'Value', '', [-45, 120, -8, 64, -210]),
  serial: createSample('number', 'Number', 'number', [42, 7, 1385, 260, 19]),
  interest: createSample(
    'percent',
    'Rate',
    'interest apr rate commission tax vat',
    [0.05, 0.08, 0.04, 0.1, 0.06],
  ),
  percent: createSample(
    'percent',
    'Percent',
    'percent attendance progress',
    [0.85, 0.6, 0.95, 0.4, 0.75],
  ),
  checkbox: createSample('boolean', 'Done', 'checkbox', [true, false, true, true, false]),

  birthDate: createSample(
    'date',
    'Date of birth',
    'birth birthday birthdate dob born',
    [-12_530, -6410, -19_080, -9275, -15_700],
  ),
  hireDate: createSample(
    'date',
    'Start date',
    'hire hired join joined joining',
    [-1260, -410, -2950, -800, -1735],
  ),
  dueDate: createSample(
    'date',
    'Due date',
    'due deadline expiry expiration renewal',
    [12, -9, 30, 45, -21],
  ),
  endDate: createSample(
    'date',
    'End date',
    'end finish paid delivery delivered ship shipped',
    [-29, -131, -389, -2, -236],
  ),
  date: createSample('date', 'Date', 'date', [-40, -158, -396, -5, -271]),
  endTime: createTimes('End', 'end finish out', [17, 16.5, 18.25, 12, 15.75]),
  time: createTimes('Start', 'start in', [9, 8.5, 10, 7.75, 9.25]),

  firstName: createTexts(
    'First name',
    'first firstname forename',
    `Maria|Ben|Priya|Tom|Aiko|${FIRST_NAMES}`,
  ),
  lastName: createTexts('Last name', 'last surname lastname', 'Lopez|Carter|Shah|Novak|Mori'),
  email: createTexts(
    'Email',
    'email',
    'maria@example.com|Ben.Carter@example.org|sales.team@example.net|tom@example.com|aiko@example.org',
  ),
  phone: createTexts(
    'Phone',
    'phone mobile',
    '(202) 555-0143|(415) 555-0178|(312) 555-0109|(646) 555-0121|(206) 555-0166',
  ),
  address: createTexts(
    'Address',
    'address',
    '12 Oak St, Austin 73301|8 Elm Rd, Boston 02108|450 Pine Ave, Denver 80202|3 Lake Dr, Miami 33101|77 Hill St, Reno 89501',
  ),
  url: createTexts(
    'Link',
    'url link website',
    'https://example.com/shop|https://example.org/blog|https://example.net/help|https://example.com/cart|https://example.org/news',
  ),
  fileName: createTexts(
    'File',
    'file filename',
    'report.pdf|budget.xlsx|photo.jpg|notes.txt|sales.csv',
  ),
  code: createTexts(
    'Code',
    'code sku id ref reference barcode serial invoice order ticket key',
    'AB-1042-X|CD-2318-Y|EF-3907-X|GH-4475-Z|JK-5120-Y',
  ),
  product: createTexts('Product', 'product item part ingredient', 'Lamp|Desk|Chair|Shelf|Mug'),
  client: createTexts(
    'Client',
    'client customer company supplier vendor account',
    'Acme|Birch|Cobalt|Delta|Evergreen',
  ),
  region: createTexts(
    'Region',
    'region zone territory area branch store',
    'North|South|East|West|Central',
  ),
  city: createTexts(
    'City',
    'city town location office destination',
    'London|Paris|Boston|Madrid|Berlin',
  ),
  country: createTexts('Country', 'country', 'France|Canada|Spain|Japan|Germany'),
  department: createTexts(
    'Department',
    'department team division',
    'Sales|Finance|IT|Marketing|HR|Legal|Support|Engineering|Operations',
  ),
  status: createTexts(
    'Status',
    'status stage',
    'Open|Done|Pending|Closed|Cancelled|In progress|Complete|Completed|Active|Shipped|Approved|Rejected',
  ),
  payment: createTexts('Status', '', 'Paid|Unpaid|Overdue|Refunded|Void'),
  answer: createTexts('Answer', 'answer response rsvp', 'Yes|No|Maybe|Later|Unsure'),
  priority: createTexts('Priority', 'priority severity', 'High|Low|Medium|Urgent|Normal'),
  method: createTexts('Method', 'method', 'Card|Cash|Bank|Cheque|Voucher'),
  category: createTexts(
    'Category',
    'category type kind',
    'Food|Travel|Rent|Office|Utilities|Groceries|Fuel|Kitchen|Electronics',
  ),
  tier: createTexts('Tier', 'tier band plan service', 'Basic|Bronze|Silver|Gold|Platinum'),
  grade: createTexts('Grade', 'grade letter', 'F|D|C|B|A'),
  task: createTexts('Task', 'task project job', 'Design|Review|Testing|Launch|Report'),
  monthName: createTexts('Month', 'month', 'Jan|Feb|Mar|Apr|May'),
  sentence: createTexts(
    'Text',
    'text description memo note comment sentence title subject',
    'call back on Monday morning|sent the new price list|waiting for a reply|order confirmed|ask about delivery dates',
  ),
  name: createTexts(
    'Name',
    'name person student employee staff rep owner manager member player donor tenant guest agent driver teacher patient volunteer worker assignee',
    'Maria Lopez|Ben Carter|Priya Shah|Tom Novak|Aiko Mori',
  ),
  other: createTexts('Category', '', 'Other|Misc|General|Various|Unsorted'),
  untidyName: createTexts(
    'Name',
    '',
    '  maria   LOPEZ|BEN  carter | priya shah|tom   Novak|AIKO MORI  ',
  ),
  mixedCaseName: createTexts('Name', '', 'maria lopez|BEN CARTER|Priya shah|tom Novak|Aiko Mori'),
  numericText: createTexts('Text', '', '120|45|3080|7|615'),
  numberedCode: createTexts('Code', '', 'INV-1042|INV-2318|INV-3907|INV-4475|INV-5120'),
  surnameFirst: createTexts(
    'Name',
    '',
    'Lopez, Maria|Carter, Ben|Shah, Priya|Novak, Tom|Mori, Aiko',
  ),
  group: createTexts('Class', 'class group room', '7A|7B|8A|8B|9A'),
  channel: createTexts('Channel', 'channel source campaign', 'Email|Search|Social|Radio|Print'),
  subject: createTexts('Course', 'course', 'Biology|History|Maths|Art|Music'),
  bracketed: createTexts('Text', '', 'Lamp (blue)|Desk (oak)|Chair (black)|Shelf (pine)|Mug (red)'),
} satisfies Record<string, Sample>;

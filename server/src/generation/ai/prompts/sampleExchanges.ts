import type { Target } from '../../../formula/dialect.ts';
import type { FormulaReply } from '../replySchemas.ts';

interface SampleExchange {
  description: string;
  reply: FormulaReply;
}

function createTotalSample(formula: string): SampleExchange {
  return {
    description: 'total sales in the North region when more than 10 units were sold',
    reply: {
      status: 'answered',
      question: '',
      columns: [
        { name: 'Region', letter: 'A' },
        { name: 'Units', letter: 'B' },
        { name: 'Sales', letter: 'C' },
      ],
      assumptions: [],
      placement: 'single',
      cell: 'E2',
      example: {
        sheets: [
          {
            name: null,
            columns: [
              { letter: 'A', type: 'text' },
              { letter: 'B', type: 'number' },
              { letter: 'C', type: 'number' },
            ],
            rows: [
              { rowNumber: 1, values: ['Region', 'Units', 'Sales'] },
              { rowNumber: 2, values: ['North', 12, 480] },
              { rowNumber: 3, values: ['South', 20, 900] },
              { rowNumber: 4, values: ['North', 10, 150] },
              { rowNumber: 5, values: ['North', 30, 1200] },
            ],
          },
        ],
        hasHeaderRow: true,
        resultTypes: ['number'],
        expectedRows: [[1680]],
      },
      formula,
    },
  };
}

function createLookupSample(formula: string): SampleExchange {
  return {
    description: 'get the renewal date for each client in A from Contracts, or say none',
    reply: {
      status: 'answered',
      question: '',
      columns: [],
      assumptions: ['Contracts has the client in column A and the renewal date in column B.'],
      placement: 'fillDown',
      cell: 'B2',
      example: {
        sheets: [
          {
            name: null,
            columns: [{ letter: 'A', type: 'text' }],
            rows: [
              { rowNumber: 1, values: ['Client'] },
              { rowNumber: 2, values: ['Birch'] },
              { rowNumber: 3, values: ['Cedar'] },
              { rowNumber: 4, values: ['Acme'] },
            ],
          },
          {
            name: 'Contracts',
            columns: [
              { letter: 'A', type: 'text' },
              { letter: 'B', type: 'date' },
            ],
            rows: [
              { rowNumber: 1, values: ['Client', 'Renewal'] },
              { rowNumber: 2, values: ['Acme', '2026-03-31'] },
              { rowNumber: 3, values: ['Birch', '2026-09-15'] },
            ],
          },
        ],
        hasHeaderRow: true,
        resultTypes: ['date'],
        expectedRows: [['2026-09-15'], ['none'], ['2026-03-31']],
      },
      formula,
    },
  };
}

const UNCLEAR_SAMPLE: SampleExchange = {
  description: 'work out the commission',
  reply: {
    status: 'unclear',
    question: 'What is the commission rate, and which column holds the amount it applies to?',
    columns: [],
    assumptions: [],
    placement: 'single',
    cell: '',
    example: null,
    formula: '',
  },
};

const SAMPLES_WITH_SHEET_REFERENCES = [
  createTotalSample('=SUMIFS(C:C,A:A,"North",B:B,">10")'),
  createLookupSample('=IFNA(VLOOKUP(A2,Contracts!$A:$B,2,FALSE),"none")'),
  UNCLEAR_SAMPLE,
];

export const SAMPLE_EXCHANGES: Record<Target, SampleExchange[]> = {
  excel: SAMPLES_WITH_SHEET_REFERENCES,
  sheets: SAMPLES_WITH_SHEET_REFERENCES,
  numbers: [
    createTotalSample('=SUMIFS(C,A,"North",B,">10")'),
    createLookupSample('=XLOOKUP(A2,Contracts::A,Contracts::B,"none")'),
    UNCLEAR_SAMPLE,
  ],
};

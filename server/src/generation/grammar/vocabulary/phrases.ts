/** Phrase sources that several rules share. See parser/phrase.ts for the notation. */

export const IS =
  "is|are|was|were|'s|be|(has|have) to be|(must|should) be|(needs|need) to be|has been|have been";

export const IF = '[only] (if|when|whenever)|as long as|provided [that]|in case';

export const SHOW = `[it] [should|to|i (want|need|would like) [it] to]
  (say|says|read|reads|show|shows|display|displays|write|print|put|return|returns|output|give|gives|enter)
  [me] [word|text|message|label]`;

export const EACH_ROW = '(each|every) (row|line|one|entry|record)';

export const ROWS =
  'row|rows|line|lines|entry|entries|record|records|cell|cells|one|ones|those|any';

export const BLANK = 'blank|empty|missing|null';

export const EXCLUDING = `excluding|exclude|except [for]|ignoring|ignore|skipping|skip|omit|omitting
  |(leave|leaving) out|without [counting|including]|not (counting|including)|apart from|other than
  |do not (count|include|add)|besides|disregard|disregarding|outside [of]|filter out|filtering out`;

/** Verbs that say no more than that a row belongs to someone: "did Ann sell", "the miles driven". */
export const ACTION = `spend|spent|make|made|earn|earned|sell|sold|pay|paid out|take|taken|receive|received|raise|raised|buy|bought|order|ordered
  |work|worked|log|logged|drive|driven|drove|bill|billed|invoice|invoiced|donate|donated|give|given|place|placed|book|booked|handle|handled
  |charge|charged|collect|collected|been (billed|charged|paid|to)|visit|visited|do|done [by]|have|had|get|got|use|used|bring in|brought in|score|scored|run|cost`;

export const sheet = {
  title: 'Import a spreadsheet',
  intro:
    'Choose a CSV or Excel file with a row for each class and subject. You will see what it does before anything is saved.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  sample: 'Download a sample',
  sampleName: 'Curriculum sample',
  rules:
    'Classes, subjects, teachers and rooms that the school does not have yet are created. Nothing is deleted, and no invites are sent.',
  needed: 'Needed columns',
  optional: 'Optional columns',
  columns: {
    class: 'Class',
    subject: 'Subject',
    periodsPerWeek: 'Periods per week',
    teacher: 'Teacher',
    email: 'E-mail',
    maxPerDay: 'Maximum per day',
    doubles: 'Doubles',
    rooms: 'Rooms',
  },
  save: 'Import',
  saved: 'The curriculum has been imported',
  savedCounts: '{{added}} added, {{changed}} changed.',
  next: { Timings: 'Set up Periods & Timings', Generate: 'Go to Generate' },
  preview: {
    added: 'New',
    changed: 'Changed',
    unchanged: 'The same',
    addedTitle: 'New requirements',
    changedTitle: 'Changes',
    nothingNew:
      'The school already matches this file. There is nothing to import.',
    newNames: {
      classes_one: '1 new class',
      classes_other: '{{count}} new classes',
      subjects_one: '1 new subject',
      subjects_other: '{{count}} new subjects',
      teachers_one: '1 new teacher',
      teachers_other: '{{count}} new teachers',
      rooms_one: '1 new room',
      rooms_other: '{{count}} new rooms',
    },
    ignored_one: 'The column {{columns}} is not used.',
    ignored_other: 'The columns {{columns}} are not used.',
    repeated_one:
      'Row {{rows}} is the same as an earlier row. Its periods come on top of that row’s.',
    repeated_other:
      'Rows {{rows}} are the same as earlier rows. Their periods come on top of those rows’.',
    problems_one: '1 problem stops the import',
    problems_other: '{{count}} problems stop the import',
    problemsHint:
      'Nothing has been saved. Correct the file, then choose it again.',
    firstProblems: 'The first {{count}} are listed.',
    row: 'Row {{row}}',
    place: 'Row {{row}}, column {{column}}',
    column: '{{letter}} ({{heading}})',
    anyTeacher: 'any teacher of the subject',
    perDay: 'at most {{limit}} a day',
    doubles_one: '1 double',
    doubles_other: '{{count}} doubles',
    doubles_zero: 'doubles allowed',
    email: 'E-mail: {{email}}',
  },
  refused: {
    title: 'The file was not imported',
    unpacksTooLarge:
      'The workbook holds more than {{megabytes}} MB once it is unpacked. Copy the curriculum into a new workbook, or save it as CSV UTF-8.',
    tooManyCells:
      'The workbook has cells very far down or to the right. Copy the curriculum into a new workbook, or save it as CSV UTF-8.',
    tooManyRows:
      'The file has too many rows. A school can have at most {{limit}} requirements.',
    schoolTooLarge:
      'With these rows the school would be too large. It can have at most {{requirements}} requirements and {{periods}} periods a week.',
    notUtf8:
      'Its text cannot be read. In your spreadsheet program, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
    notAWorkbook:
      'It is damaged, or it is not an Excel workbook. Open it and save it again as “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
    quotes:
      'A quotation mark (") in row {{row}} is out of place or is never closed.',
    noHeader:
      'No row names the columns. Add a row with the headings {{columns}}.',
    missingColumns_one:
      'The headings in row {{row}} lack the column {{columns}}.',
    missingColumns_other:
      'The headings in row {{row}} lack the columns {{columns}}.',
    sameColumn:
      'Columns {{columns}} mean the same thing. Delete or rename one of them.',
    severalSheets:
      'The sheets {{sheets}} each hold a curriculum. Keep just one of them, or save the right one as CSV UTF-8.',
    noRows: 'There are no rows under the headings.',
    setupChanged:
      'The set-up changed while you were looking. Check this new preview, then import.',
  },
  cell: {
    wholeNumber: '“{{text}}” is not a whole number.',
    doubles: '“{{text}}” is not a number of doubles, “yes” or “no”.',
    date: 'The spreadsheet has turned this into a date. Format the cell as text and type it again.',
    formulaError: 'The formula here gives {{text}}.',
    garbled:
      'Some letters here were lost or cannot be printed. Type them again.',
    stray:
      '“{{text}}” is beyond the last heading. Put quotation marks round any cell that holds the separator.',
    ambiguous:
      'The school has more than one “{{name}}”. Rename one of them first.',
    listFull: 'This is one too many. A school can have at most {{limit}}.',
    emailTaken: 'This address belongs to {{name}}.',
    emailDiffers:
      '{{name}} already has the address {{email}}. Use that one, or change it on Teachers first.',
    emailAlone: 'No teacher has this address yet. Give the teacher’s name too.',
    tooManyForCourse:
      'A class can have at most {{limit}} rows for one subject.',
  },
} as const;

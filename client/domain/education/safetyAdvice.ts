interface SafetyStatement {
  /** The sign or the condition, in the terms that patients hear. */
  subject: string;
  /** Absent when the title of its group is the whole advice. */
  advice?: string;
  source: string;
}

export interface SafetyGroup {
  title: string;
  statements: readonly SafetyStatement[];
}

const MACMILLAN = 'Macmillan Cancer Support';
const MACMILLAN_BLOOD_CLOTS = `${MACMILLAN}, “Blood clots and cancer”`;
const NHS_SCOTLAND = 'NHS Scotland Right Decisions';

export const EMERGENCY_ADVICE: SafetyGroup = {
  title: 'Stop and call the emergency services if you have',
  statements: [
    { subject: 'Chest pain or trouble breathing', source: MACMILLAN_BLOOD_CLOTS },
    {
      subject: 'A new bulge with severe pain, vomiting, or no stool or wind',
      source: `${NHS_SCOTLAND}, hernia and bowel surgery pages`,
    },
  ],
};

export const URGENT_ADVICE: SafetyGroup = {
  title: 'Call your care team now if you have',
  statements: [
    { subject: 'A painful, swollen leg or arm', source: MACMILLAN_BLOOD_CLOTS },
    {
      subject: 'A fever or shivers, during or soon after chemotherapy',
      advice: 'Do not exercise while you are unwell.',
      source: `The Christie, infection and fever advice; ${MACMILLAN}, “Exercising safely”`,
    },
    {
      subject: 'A racing heart, feeling dizzy, or unusual bone or muscle pain',
      advice: 'Stop and get medical help.',
      source: 'Boehringer Ingelheim patient guidance',
    },
  ],
};

export const PRECAUTION_ADVICE: SafetyGroup = {
  title: 'Ask before you start',
  statements: [
    {
      subject: 'Surgery, a stoma or other health problems',
      advice:
        'After surgery on your abdomen (tummy), ask your care team before you change how you exercise. Ask too if you have a stoma, nerve damage, or heart or lung disease. The same goes for weak bones, cancer in the bones or extreme tiredness (fatigue).',
      source: 'American College of Sports Medicine roundtable (2019), read second-hand',
    },
    {
      subject: 'Heavy lifting',
      advice:
        'Ask first, with or without a stoma. There is a risk of hernia. Tell your care team about any new bulge.',
      source: `${NHS_SCOTLAND}; Nurses Specialized in Wound, Ostomy and Continence Canada`,
    },
    {
      subject: 'Nerve damage (neuropathy)',
      advice:
        'It can affect your balance, so an exercise bike may be steadier. Check your feet for cuts and blisters.',
      source: `${MACMILLAN}; a published review, read in summary`,
    },
    { subject: 'A PICC or central line', advice: 'Do not swim.', source: MACMILLAN },
    {
      subject: 'Severe anaemia or low white cells',
      advice:
        'With severe anaemia, put off exercise for now. With low white cells, avoid public pools and gyms.',
      source: 'CURE, “When survivors should exercise caution” (a summary)',
    },
    {
      subject: 'An ileostomy',
      advice: 'Ask what to drink, because you lose salt as well as water.',
      source: 'Ileostomy and Internal Pouch Association, hydration factsheet',
    },
  ],
};

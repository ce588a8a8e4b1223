// The numbers come from the range that France sets aside for fiction.
export const SAMPLE_ACCOUNTS = {
  claire: {
    subject: 'claire',
    displayName: 'Claire Martin',
    email: 'claire@example.org',
    phoneE164: '+33639980101',
    gearNote: 'Yellow paddle board',
    hint: 'Referent for Léa and Tom, wears the Paddle'
  },
  lea: {
    subject: 'lea',
    displayName: 'Léa Martin',
    email: 'lea@example.org',
    phoneE164: '+33639980102',
    gearNote: 'Red kite, white board',
    hint: 'Owns and wears the Kite bracelet'
  },
  tom: {
    subject: 'tom',
    displayName: 'Tom Martin',
    email: 'tom@example.org',
    phoneE164: '+33639980103',
    gearNote: 'White dinghy, blue sail',
    hint: 'Referent for Léa and Claire, wears the Dinghy'
  },
  yann: {
    subject: 'yann',
    displayName: 'Yann Guillou',
    email: 'yann@example.org',
    phoneE164: '+33639980104',
    language: 'fr',
    hint: 'Referent for all three'
  }
}

export const NEWCOMER = {
  subject: 'noa',
  displayName: 'Noa Le Gall',
  email: 'noa@example.org',
  hint: 'New to Vigie'
}

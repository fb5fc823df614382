/** A candidate's score is the sum of the weights of its features. */
export const ISSUER_WEIGHTS = {
  // From `getNameFeatures`
  hasLegalForm: 5,
  isInstitution: 4.5,
  isBusiness: 2,
  isGeneric: -1,
  isSecondaryBody: -2,
  isCourse: -2,
  isState: -4,
  isAddress: -4,
  isRole: -4,
  isGenericWord: -5,
  isHeading: -7,
  isLabel: -8,

  // From `getLabelFeatures`
  followsIssuerLabel: 5,
  certifies: 4.5,
  isIssuingEmployer: 3.5,
  followsTrainingCentreLabel: 3,
  isDescribed: 3,
  hasThirdPartyWord: -2,
  isHolderEmployer: -3,
  isThirdParty: -4,

  // From `getPositionFeatures`
  isLetterhead: 1,
  isFirstLine: 2,
  followsClosingPhrase: 1.5,
  isAtPageEnd: 1.25,
  precedesAddress: 1.25,
  isLogo: 1,
  precedesHeading: 0.75,
  isInSentence: -1.5,
  isInHolderBlock: -3,
  isRecipient: -5,

  // From `getRepetitionFeatures`
  extendsLogo: 1.5,
  repeatsHostName: 2,
};

/** The score from which a name is offered as a choice. */
export const MIN_CANDIDATE_SCORE = 2.5;
/** The score from which a name prefills the field. */
export const MIN_CONFIDENT_SCORE = 3;

export const analysis = {
  title: 'Analyse',
  source: {
    title: 'Is it a tick?',
    message: 'Get a first impression from a photo. A sharp, well-lit close-up works best.',
    crop: 'Crop tightly around the spot',
    privacy: 'Analysed on this phone, even offline',
    limits: 'It cannot rule out a tick or judge a rash',
    gallery: 'Choose from gallery',
    camera: 'Take a photo',
  },
  crop: {
    changePhoto: 'New photo',
    title: 'Crop tightly',
    message: 'Zoom in until the spot fills the circle.',
    photo: 'The photo to crop',
    action: 'Analyse this area',
  },
  progress: {
    title: 'Analysing…',
    message: 'The photo never leaves your phone.',
  },
  labels: {
    adult_tick: 'Adult tick',
    nymph: 'Tick nymph',
    engorged_tick: 'Engorged tick',
    not_tick: 'No tick recognised',
    uncertain: 'Uncertain',
  },
  insights: {
    adult_tick:
      'This looks like an adult tick. If it is still attached, remove it now.\n\nCheck its size: a tick of 1–2\u00a0mm is a nymph, a young tick.',
    nymph:
      'This looks like a nymph, a young tick. If it is still attached, remove it now.\n\nAt about 1–2\u00a0mm, nymphs are tiny and easy to miss. Check the skin for more.',
    engorged_tick:
      'This may be a tick that has fed. If it is still attached, remove it now.\n\nThe analysis often gets this wrong, so look at the tick itself. A swollen tick suggests a longer attachment time, so note it.',
    not_tick:
      'That does not rule out a tick: small ones are easy to miss in a photo. Check the spot again with the inverted camera.\n\nIf something is attached to the skin, treat it as a tick.',
    uncertain:
      'This may still be a tick. Try a tighter crop or a sharper photo in good light.\n\nIf something is attached to the skin, treat it as a tick.',
  },
  image: 'The analysed area',
  confidence: {
    title: 'Confidence',
    percent: '{{percent}}%',
    summary: '{{percent}}% confidence',
    tooLow: 'Too low',
    tooLowDetail: 'The closest match reached {{percent}}%, which is not enough for an answer.',
    cannotRuleOut: 'No match was clear enough. A tick is not ruled out.',
    tooLowSummary: 'May still be a tick',
  },
  disclaimer: 'Not a diagnosis',
  limits: {
    title: 'The analysis can be wrong',
    message:
      'It cannot judge a rash or tell whether a tick carries disease. If you feel unwell or a rash spreads, see a doctor.',
  },
  nextSteps: {
    firstAidHint: 'Remove a tick step by step',
    chooseTool: 'What do you have to hand?',
    inspect: 'Check again with the camera',
    inspectHint: 'Turn on Invert for more contrast',
    adjustCrop: 'Adjust the crop',
  },
  sizes: {
    title: 'Size guide',
    trueSize: 'About life-size',
    drawing:
      'A nymph, an adult and an engorged tick at about life size on a millimetre scale. The nymph and the adult are also shown enlarged.',
    hint: 'A photo has no scale, so compare the real tick with this drawing. The circles show the small ones enlarged.',
    nymph: { name: 'Nymph', length: '1–2\u00a0mm' },
    adult: { name: 'Adult', length: '2.5–4\u00a0mm' },
    engorged: { name: 'Engorged', length: 'about 11\u00a0mm' },
  },
  attach: {
    title: 'Attach to a bite',
    action: 'Attach to a bite',
    newBiteHint: 'Record a new bite with this result.',
    failed: 'Could not save. The result is still here. Check your free storage and try again.',
  },
  discard: {
    title: 'Discard this result?',
    message: 'A result is only kept when you attach it to a bite.',
    cancel: 'Back to the result',
  },
  discardCapture: {
    title: 'Discard the photo and its result?',
    message: 'You cannot get them back. To keep both, attach them to a bite.',
    cancel: 'Back to the result',
  },
  failures: {
    photoLimitReached: {
      title: 'This bite already has {{maxCount}} photos',
      message: 'The result is attached. To keep the whole photo too, add it to a new check-in.',
      skip: 'Continue without the photo',
    },
    unavailable: {
      title: 'Analysis unavailable on this device',
      message: 'If a tick is attached, remove it now. You can still save the photo to a bite.',
    },
    failed: {
      title: 'The analysis did not finish',
      message: 'Your photo is still here. Try again, or save it to a bite.',
    },
    unreadable: {
      title: 'This photo could not be read',
      message: 'It may be damaged, or in a format that this phone cannot open.',
      action: 'Choose another photo',
    },
  },
  attached: {
    title: 'Photo analysis',
    openHint: 'Shows the picture and the result',
    remove: 'Remove analysis: {{label}}',
    removeTitle: 'Remove this analysis?',
    removeMessage: 'The result and its picture are deleted. The bite and its photos stay.',
    removeAction: 'Remove',
    removeFailed: 'The analysis could not be removed. Please try again.',
  },
};

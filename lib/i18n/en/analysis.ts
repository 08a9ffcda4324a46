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
    unsized_tick: 'Tick (adult or nymph)',
    adult_tick: 'Adult tick',
    nymph: 'Tick nymph',
    engorged_tick: 'Engorged tick',
    not_tick: 'No tick recognised',
    uncertain: 'Uncertain',
  },
  insights: {
    unsized_tick: 'This looks like a tick. If it is still attached, remove it now.',
    adult_tick:
      'An unfed adult measures about 2.5–4\u00a0mm. Check the skin for more: young ticks are much smaller.',
    nymph:
      'A nymph is a young tick. At about 1–2\u00a0mm, nymphs are tiny and easy to miss. Check the skin for more.',
    engorged_tick:
      'This may be a tick that has fed. If it is still attached, remove it now.\n\nLook at the tick itself. A swollen body suggests a longer attachment time, so note it.',
    not_tick:
      'That does not rule out a tick: small ones are easy to miss in a photo. Check the spot again with the inverted camera.\n\nBefore you pull at anything, read “Tick or mole?”',
    uncertain:
      'This may still be a tick. A tighter crop or a closer photo can help.\n\nBefore you pull at anything, read “Tick or mole?”',
  },
  unusable: {
    message: 'The result is uncertain. There may still be a\u00a0tick.',
    tipTitle: 'For the next photo',
    retake: 'Retake',
  },
  defects: {
    blurred: {
      title: 'The photo is blurred',
      tip: 'Rest your hand on something and move the phone back until the spot is sharp.',
    },
    tooDark: {
      title: 'The photo is too dark',
      tip: 'Turn on the torch, and keep your fingers clear of the lens.',
    },
    tooBright: {
      title: 'The photo is too\u00a0bright',
      tip: 'Turn off the torch, or move into the shade.',
    },
    empty: {
      title: 'The photo is empty',
      tip: 'Check that nothing covers the lens, and aim at the spot.',
    },
  },
  image: 'The analysed area',
  confidence: {
    title: 'Confidence',
    tickTitle: 'Confidence that it is a tick',
    percent: '{{percent}}%',
    tooLow: 'Too low',
    summaries: {
      tick: '{{percent}}% confidence that it is a tick',
      not_tick: '{{percent}}% confidence, but a tick is not ruled out',
      uncertain: 'May still be a tick',
    },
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
  sizeQuestion: {
    title: 'How big is it?',
    hint: 'Hold the phone beside the tick and tap the closest size. The circles are enlargements.',
    answer: 'Your answer: {{label}}',
    clear: 'Clear the answer',
    answered: 'Size: your answer',
    reported: '{{label}} (size stated by the user)',
  },
  sizes: {
    title: 'Size guide',
    trueSize: 'About life-size',
    drawing:
      'A nymph, an adult and an engorged female at about life size on a millimetre scale. The nymph and the adult are also shown enlarged.',
    hint: 'A photo has no scale, so compare the real tick with this drawing. The circles show the small ones enlarged.',
    nymph: { name: 'Nymph', length: '1–2\u00a0mm' },
    adult_tick: { name: 'Adult', length: '2.5–4\u00a0mm' },
    engorged_tick: { name: 'Engorged female', length: 'about 11\u00a0mm' },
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
      title: 'This bite already has {{maxCount}}\u00a0photos',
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

export const guides = {
  titles: { tweezers: 'Tweezers', card: 'Tick card', loop: 'Tick loop', aftercare: 'Aftercare' },
  summaries: {
    tweezers: 'Grip low, pull slowly',
    card: 'Keep it flat and slide',
    loop: 'Loop, tighten, pull',
  },
  sections: { removal: 'Remove the tick', aftercare: 'Aftercare' },
  position: {
    removal: 'Step {{number}} of {{stepCount}}',
    aftercare: 'Aftercare {{number}} of {{stepCount}}',
  },
  progress: 'Progress',
  allSteps: 'All steps',
  goToStep: 'Opens this step',
  next: 'Next step',
  finishRemoval: 'The tick is out',
  recordBite: 'Record this bite',
  answers: {
    removedAt: 'Out at {{time}}',
    undo: 'Undo',
    undoRemoval: 'Undo: the tick is not out',
    confirmRemoval: 'It came out just now',
    takePhoto: 'Take a photo',
    photoTaken: 'Photo taken',
    deletePhoto: 'Delete photo',
    photoCount_one: '1 photo',
    photoCount_other: '{{count}} photos',
  },
  closing: {
    title: 'Record this bite?',
    message: 'Nothing is saved yet. If you fall ill, a doctor will ask for the date and the site.',
    discard: 'Don’t record',
    cancel: 'Back to the guide',
  },
  steps: {
    tweezersChoose: {
      title: 'Use pointed tweezers',
      text: 'Fine tips can grip even a tiny tick. If you have none, use your fingernails.',
      illustration: 'Pointed tweezers are marked as right, blunt tweezers as wrong.',
    },
    tweezersStretch: {
      title: 'Stretch the skin',
      text: 'Move any hair aside and hold the skin around the tick slightly taut.',
      illustration: 'Fingers stretch the skin on either side of the tick.',
    },
    tweezersGrip: {
      title: 'Grip it right at the skin',
      text: 'Close the tips around the tick’s mouthparts, as near to the skin as you can get.',
      illustration: 'The tips of the tweezers close around the mouthparts, below the tick’s body.',
    },
    tweezersPull: {
      title: 'Pull slowly and straight',
      text: 'Draw the tick away from the skin with a steady pull until it comes out.',
      illustration: 'The tweezers lift the tick straight up, away from the skin.',
    },
    tweezersLoosen: {
      title: 'Out, or still stuck?',
      text: 'If the tick holds fast, grip it again at the skin and rock it gently.',
      illustration: 'The tweezers hold the tick at the skin and rock gently from side to side.',
    },
    cardChoose: {
      title: 'Choose the slot',
      text: 'If your card has more than one slot, use the small one for a tiny tick and the large one for a bigger tick.',
      illustration: 'A tick card with a large slot for a big tick and a small slot for a tiny one.',
    },
    cardPosition: {
      title: 'Lay the card flat',
      text: 'Stretch the skin a little. Put the card beside the tick, with the slot facing it.',
      illustration: 'The card lies flat on the skin, with its slot facing the tick.',
    },
    cardSlot: {
      title: 'Slide it under the tick',
      text: 'Guide the slot in between the skin and the tick’s body.',
      illustration: 'The slot surrounds the mouthparts, below the tick’s body.',
    },
    cardPush: {
      title: 'Keep sliding slowly',
      text: 'Keep pushing the card along the skin until the tick comes out.',
      illustration: 'The card slides flat along the skin and carries the tick away.',
    },
    cardSwitch: {
      title: 'Out, or did it slip?',
      text: 'If the tick slips through the slot, change to pointed tweezers or your fingernails.',
      illustration: 'An arrow leads from the tick card to pointed tweezers.',
    },
    loopOpen: {
      title: 'Open the loop',
      text: 'Make the loop wide enough to pass over the whole tick.',
      illustration: 'A pen-shaped tool with an open loop at its tip.',
    },
    loopPosition: {
      title: 'Pass it over the tick',
      text: 'Lower the loop over the tick’s body, all the way down to the skin.',
      illustration: 'The open loop lies on the skin around the tick.',
    },
    loopTighten: {
      title: 'Tighten it at the skin',
      text: 'Close the loop below the tick’s body, where the mouthparts enter the skin.',
      illustration: 'The loop is closed around the mouthparts, below the tick’s body.',
    },
    loopPull: {
      title: 'Pull slowly and straight',
      text: 'Draw the tick steadily away from the skin. Turn the tool only if its leaflet says so.',
      illustration: 'The closed loop lifts the tick straight up, away from the skin.',
    },
    loopRetry: {
      title: 'Out, or did it slip?',
      text: 'If the loop slipped off, open it and start again.',
      illustration: 'The reopened loop is passed over the tick once more.',
    },
    inspect: {
      title: 'Is the tick whole?',
      text: 'Check the tick and the bite. A black dot in the skin, with no legs, is usually a harmless piece of its mouthparts.',
      illustration: 'The removed tick under a magnifying glass, with its mouthparts circled.',
    },
    disinfect: {
      title: 'Disinfect the bite',
      text: 'Use a skin disinfectant, or soap and water. Then clean your hands.',
      illustration: 'Disinfectant is sprayed on the bite.',
    },
    dispose: {
      title: 'Dispose of the tick',
      text: 'Seal it in sticky tape, or crush it in folded paper with something hard. Then put it in the bin.',
      illustration: 'The tick, sealed in sticky tape, goes into a bin.',
    },
    checkBody: {
      title: 'Check the whole body',
      text: 'Look for more ticks, especially at the scalp, hairline, ears, neck, armpits, inner elbows, navel, genital area, backs of the knees and between the toes.',
      illustration: 'A body from the front and the back, with the places that ticks prefer marked.',
    },
    markSite: {
      title: 'Mark the site',
      text: 'Draw a ring around the bite with a pen, so that you can find it again. Take a photo to compare with later.',
      illustration: 'A pen draws a ring around the bite.',
    },
    noteDate: {
      title: 'Note the date',
      text: 'Record the date and where on the body the tick was. Tickmark then tells you when to check the site.',
      illustration:
        'A calendar with the day of the bite circled, and a phone with a photo of the site.',
    },
    watch: {
      title: 'Watch for 4 weeks',
      text: 'Keep an eye on the site, and check once more at 6 weeks. See a doctor for spreading redness, fever or flu-like illness.',
      illustration:
        'An eye watches the marked bite. A calendar highlights four weeks and one day at the end of week six.',
    },
  },
  cautions: {
    applyNothing: 'Don’t put oil, glue or alcohol on the tick.',
    noSqueezing: 'Don’t squeeze the tick’s body.',
    noJerking: 'Don’t jerk it out.',
    noLevering: 'Don’t lift or lever the card.',
    noDigging: 'Don’t dig in the skin.',
    noBareFingers: 'Don’t crush it with bare fingers.',
  },
  tips: {
    severalTries: 'It’s normal to need several tries.',
    repeatCheck: 'Look again tomorrow. On children, ticks often attach to the head.',
  },
  links: {
    tweezers: 'Change to tweezers',
    noTool: 'Use your fingernails',
    stuck: 'It won’t come out',
    remnant: 'Part left in the skin?',
    doctor: 'When to get help',
  },
};

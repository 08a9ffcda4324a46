export const firstAid = {
  subtitle: 'Remove the tick now.\nWhat do you have to hand?',
  aftercare: 'Tick is out: aftercare',
  disclaimer: 'General information that does not replace medical advice.',
  noTool: {
    title: 'No tool with you?',
    introduction:
      'Don’t wait until you have one. The longer a tick feeds, the likelier it is to pass on Lyme bacteria.',
    fingernails: {
      title: 'Use your fingernails',
      text: 'Grip the tick between two nails, right at the skin and below its body. Pull slowly and straight.',
      illustration: 'Two fingernails grip the tick at the skin, below its body.',
    },
    thread: {
      title: 'Or use a fine thread',
      text: 'Loop it around the tick at the skin and draw it tight. Pull slowly and straight.',
      illustration: 'A thread is looped around the mouthparts and pulled away from the skin.',
    },
  },
  mistakes: {
    title: 'What not to do',
    introduction: 'Skip the home remedies. Grip the tick close to the skin and pull slowly.',
    squeeze: {
      title: 'Don’t squeeze it',
      text: 'Keep all pressure off the tick’s body. Hold it only where it enters the skin.',
      illustration: 'Marked as wrong: the tick’s body is squeezed.',
    },
    oil: {
      title: 'Don’t put anything on it',
      text: 'Oil, glue, nail varnish, toothpaste and alcohol waste time and may raise the risk of infection. Disinfect only once the tick is out.',
      illustration: 'Marked as wrong: oil is dripped on the tick.',
    },
    heat: {
      title: 'Don’t use heat',
      text: 'Keep matches and lighters away. Use a tool or your fingernails instead.',
      illustration: 'Marked as wrong: a flame is held to the tick.',
    },
    jerk: {
      title: 'Don’t jerk it out',
      text: 'Pull slowly and steadily. If the tick holds fast, rock it gently.',
      illustration: 'Marked as wrong: the tick is torn out with a jerk.',
    },
  },
  remnant: {
    title: 'Tick stuck or part left in?',
    partSection: 'Part is left in',
    dot: {
      title: 'Usually harmless',
      text: 'Once the tick is out, a small black dot with no legs is usually a piece of the mouthparts, often called the “head”. In most cases the skin sheds it by itself.',
      illustration: 'A magnified bite with a small black dot at its centre.',
    },
    digging: {
      title: 'Don’t dig for it',
      text: 'Digging can infect the wound. Disinfect the site, and ask a doctor if you want the piece taken out.',
      illustration: 'Marked as wrong: a needle digs in the bite.',
    },
    inflammation:
      'See a doctor if the site swells markedly, hurts, feels hot or throbs, or if redness spreads.',
    stuckSection: 'It won’t come out',
    stuck: {
      title: 'Grip again and rock gently',
      text: 'A slight turn or rocking, in either direction, can free it. It’s normal to need several tries or a second person.',
    },
    stillStuck: {
      title: 'Still stuck, or unsure?',
      text: 'Call your doctor now, or 116\u00A0117 out of hours. For a child, call even at night. Keep 112 for emergencies.',
    },
  },
  doctor: {
    title: 'When to get help',
    introduction:
      'A bite alone is no reason to go to hospital. Watch for these signs now and in the coming weeks.',
    signsTitle: 'See a doctor for:',
    signs: [
      'Redness that spreads or reaches 5\u00A0cm, at the bite or elsewhere',
      'Fever, or flu-like symptoms such as headache, fatigue or aching muscles',
      'A bite that swells markedly, hurts, feels hot or throbs',
      'A painless bluish-red lump on the ear, nipple or scrotum, mostly in children',
    ],
    emergencyNote:
      'Also call 112 if you are unsure whether life is in danger. You need a phone signal to call.',
    outOfHoursNote:
      '116\u00A0117 is Germany’s free out-of-hours service, for when it can’t wait until the practice opens.',
    rash: {
      section: 'Bite reaction or expanding rash?',
      reaction: {
        title: 'Bite reaction',
        text: 'Starts within a day and fades within a few days.',
        advice: 'Watch it',
        illustration: {
          light: 'On light skin: a small red spot at a bite on the forearm.',
          dark: 'On dark skin: a small, darker spot at a bite on the forearm.',
        },
      },
      expanding: {
        title: 'Expanding rash',
        text: 'Usually starts after 3 to 30 days and keeps growing.',
        advice: 'See a doctor',
        illustration: {
          light:
            'On light skin: a wide red patch that spreads outwards from a bite on the forearm.',
          dark: 'On dark skin: a wide, bruise-like patch that spreads outwards from a bite on the forearm.',
        },
      },
      notes: [
        'A growing patch can be a sign of Lyme disease, even under 5\u00A0cm or without a pale centre.',
        'It seldom itches or hurts, and can appear up to 3 months after the bite.',
        'On brown or black skin it is harder to see and can look like a bruise.',
        'A pen line around its edge shows whether it grows.',
      ],
    },
    laterSection: 'In the weeks and months after',
    relapse: {
      title: 'Feeling better is not an all-clear',
      text: 'Tick-borne encephalitis, or TBE (FSME), can come back after a break in symptoms. The break lasts about a week, sometimes up to three. See a doctor even if the fever has passed.',
    },
    lateSigns: {
      title: 'Lyme disease can show late',
      text: 'It can come without a rash, and can affect the joints, skin or nerves months or years later. Tell your doctor about the bite.',
    },
  },
  sources: {
    title: 'Sources',
    reviewTitle: 'No clinician has reviewed this advice',
    reviewText:
      'It is written in our own words from excerpts of the pages below, and does not replace medical advice. The links need an internet connection.',
    secondHand: '{{title}} · secondary source',
    topics: {
      removal: 'Removing a tick',
      aftercare: 'Aftercare',
      lyme: 'Rash and Lyme disease',
      emergency: 'TBE (FSME) and emergencies',
    },
  },
  call: {
    outOfHours: {
      label: 'Call 116 117',
      error: 'The call did not start. If this device can’t call, dial 116 117 on another phone.',
    },
    emergency: {
      label: 'Call 112',
      error: 'The call did not start. If this device can’t call, dial 112 on another phone.',
    },
  },
  emergency: {
    title: 'Call 112 for:',
    signs: [
      'Severe headache, a stiff neck or light hurting the eyes',
      'Confusion, a seizure or fainting',
      'A drooping face, slurred speech, or new muscle weakness or paralysis',
      'Chest pain, severe breathlessness or a severe allergic reaction',
    ],
  },
};

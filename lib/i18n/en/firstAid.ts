export const firstAid = {
  sectionsLabel: 'Situation',
  sections: { removal: 'Remove', aftercare: 'Afterwards', warningSigns: 'Warning signs' },
  aftercare: { title: 'Tick is out: aftercare', summary: 'Disinfect, mark and watch the site' },
  disclaimer: 'General information that does not replace medical advice.',
  noTool: {
    title: 'No tool?',
    summary: 'Nails or a thread',
    introduction:
      'Don’t wait until you have one. The longer a tick feeds, the likelier it is to pass on Lyme bacteria.',
    fingernails: {
      title: 'Use your fingernails',
      text: 'Grip the tick between two nails, right at the skin and below its body. Pull slowly and straight.',
      finish: 'Removed with fingernails',
      illustration: 'Two fingernails grip the tick at the skin, below its body.',
    },
    thread: {
      title: 'Or use a fine thread',
      text: 'Loop it around the tick at the skin and draw it tight. Pull slowly and straight.',
      finish: 'Removed with a thread',
      illustration: 'A thread is looped around the mouthparts and pulled away from the skin.',
    },
  },
  mistakes: {
    title: 'What not to do',
    summary: 'No oil, heat or squeezing',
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
  tickOrMole: {
    title: 'Tick or mole?',
    summary: 'Look for legs',
    introduction:
      'A “mole” that appears suddenly or grows within days may be a tick. Magnify the spot and look for legs.',
    tick: {
      title: 'Tick',
      text: 'Has legs, which can be tiny.',
      illustration: 'Under a magnifying glass: a tick with eight legs, attached to the skin.',
    },
    mole: {
      title: 'Mole',
      text: 'No legs. See a doctor if it changes.',
      illustration: 'Under a magnifying glass: a smooth, round, brown mole.',
    },
    scab: {
      title: 'Scab',
      text: 'No legs. A rough, dry crust.',
      illustration: 'Under a magnifying glass: a dark red scab with an uneven edge.',
    },
    splinter: {
      title: 'Splinter',
      text: 'No legs. Thin and straight.',
      illustration: 'Under a magnifying glass: a wooden splinter, half under the skin.',
    },
    unsure: {
      title: 'Not sure? Don’t pull',
      text: 'Have a doctor look at it today. If the practice is closed, call 116\u00A0117.',
    },
    toolHints: { camera: 'Zoom in to look for legs', analyse: 'Get an estimate from a photo' },
    remove: 'It’s a tick: remove it',
  },
  difficultSpot: {
    title: 'Difficult spot, or a child',
    summary: 'Also tick pliers and hooks',
    topics: {
      eyeOrEar: {
        title: 'Eyelid or ear canal',
        summary: 'Leave it to a doctor',
        text: 'Go promptly to an eye doctor for the eyelid, or to an ear, nose and throat doctor for the ear canal. If the practice is closed, call 116\u00A0117.',
        caution: 'Don’t try to remove it yourself.',
        description: 'A tick on an eyelid and a tick in an ear canal, with a stethoscope.',
      },
      hair: {
        title: 'In the hair',
        summary: 'Part it, with a helper',
        text: 'Ask someone to part the hair and hold it aside, until they can see where the tick enters the skin. They grip it there and pull slowly.',
        description: 'A comb and two fingers hold the hair away from a tick on the scalp.',
      },
      outOfReach: {
        title: 'Out of reach',
        summary: 'Ask a second person',
        text: 'If you can’t see or reach the spot, hand someone your tool and this app. With nobody to help, call your doctor now, or 116\u00A0117 out of hours. A pharmacy may decline to remove a tick.',
        description: 'A second person grips a tick on someone’s back with tweezers.',
      },
      child: {
        title: 'A frightened child',
        summary: 'Hug and distract',
        text: 'Hug the child on your lap and distract them while a second person removes the tick. If it won’t come out, call a doctor, even at night.',
        caution: 'Don’t pin the child down.',
        description: 'An adult hugs a child on their lap and holds up a teddy bear.',
      },
      pliers: {
        title: 'Tick pliers',
        summary: 'Press, release, pull',
        text: 'Press to open the jaws. Let them close around the mouthparts, right at the skin, then pull slowly and straight. If the jaws are too thick for a tiny tick, use pointed tweezers.',
        description: 'Tick pliers grip the mouthparts and lift the tick straight up.',
      },
      hook: {
        title: 'Tick hook',
        summary: 'Slide under, then turn',
        text: 'Slide the fork under the tick, flat on the skin, and turn the hook until the tick comes out. Unlike tweezers, a hook is made for turning. Some similar tools lever instead, so check the leaflet.',
        description: 'The fork of a tick hook lies under the tick, and a hand turns the handle.',
      },
    },
  },
  stuck: {
    title: 'It won’t come out',
    summary: 'What to try, and who to call',
    retry: {
      title: 'Grip again and rock gently',
      text: 'Grip the tick right at the skin and rock it gently from side to side. It’s normal to need several tries or a second person.',
    },
    stillStuck: {
      title: 'Still stuck, or unsure?',
      text: 'Call your doctor now, or 116\u00A0117 out of hours. For a child, call even at night. Keep 112 for emergencies.',
    },
  },
  remnant: {
    title: 'Part left in?',
    summary: 'A small black dot',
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
  },
  questions: {
    title: 'Common questions',
    summary: 'Risk, tests, antibiotics',
    topics: {
      illnessRisk: {
        title: 'How likely is illness?',
        summary: 'A few in 100 bites at most',
        text: 'At most a few in 100 bites lead to Lyme disease, and TBE (FSME) is far rarer. The Lyme risk grows the longer a tick feeds, but no time is short enough to be safe. Watch every bite.',
        description: 'A tick beside 100 people, three of whom are highlighted.',
      },
      tickTest: {
        title: 'Should the tick be tested?',
        summary: 'Not advised',
        text: 'A positive result doesn’t prove that you were infected, and a negative one doesn’t rule it out. Watch the site and how you feel instead.',
        description: 'A tick in a sample tube beside a microscope.',
      },
      antibiotics: {
        title: 'Antibiotics, just in case?',
        summary: 'Not recommended in Germany',
        text: 'Preventive antibiotics are not recommended in Germany, though advice abroad can differ. See a doctor if a rash spreads or you feel unwell.',
        description: 'A blister pack of capsules.',
      },
      bloodTest: {
        title: 'Do I need a blood test?',
        summary: 'Not without symptoms',
        text: 'Many people have Lyme antibodies anyway, so a test says little without matching symptoms. A typical expanding rash is treated without waiting for a test.',
        description: 'A tube with a blood sample, and a drop of blood.',
      },
      vaccination: {
        title: 'Vaccination after the bite?',
        summary: 'Usually too late for this bite',
        text: 'The TBE (FSME) vaccine needs time to work, so it generally comes too late for this bite. Ask your doctor about protection from future bites. It does not protect against Lyme disease.',
        description: 'A yellow vaccination record and a syringe.',
      },
      crawlingTick: {
        title: 'What if it only crawled?',
        summary: 'No bite, no infection',
        text: 'A tick that never attached has passed nothing on. Pick it up with sticky tape, then check the whole body for others.',
        description: 'A strip of sticky tape is lowered onto a tick that crawls over the skin.',
      },
    },
  },
  doctor: {
    title: 'When to get help',
    summary: 'Fever and other signs',
    introduction:
      'A bite alone is no reason to go to hospital. Watch for these signs now and in the coming weeks.',
    signsTitle: 'See a doctor for:',
    signs: [
      'Redness that spreads or reaches 5\u00A0cm, at the bite or elsewhere',
      'Fever, or flu-like symptoms such as headache, fatigue or aching muscles',
      'A bite that swells markedly, hurts, feels hot or throbs',
      'Nerve pain or tingling, mainly at night',
      'Palpitations',
      'A painless bluish-red lump on the ear, nipple or scrotum, mostly in children',
    ],
    emergencyNote:
      'Also call 112 if you are unsure whether life is in danger. It can work without a signal from your own network, if another network is in range and your SIM is active.',
    outOfHoursNote:
      '116\u00A0117 is Germany’s free out-of-hours service, for when it can’t wait until the practice opens.',
    laterSection: 'In the weeks and months after',
    relapse: {
      title: 'Feeling better is not an all-clear',
      text: 'Tick-borne encephalitis, or TBE (FSME), can come back after a break in symptoms. The break lasts about a week, sometimes up to three. See a doctor even if the fever has passed.',
    },
    lateSigns: {
      title: 'Lyme disease can show late',
      text: 'It can come without a rash, and can affect the joints, skin or nerves weeks, months or years later. Tell your doctor about the bite.',
    },
  },
  rash: {
    title: 'Found a rash?',
    summary: 'Compare it with pictures',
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
        light: 'On light skin: a wide red patch that spreads outwards from a bite on the forearm.',
        dark: 'On dark skin: a wide, bruise-like patch that spreads outwards from a bite on the forearm.',
      },
    },
    advice: {
      title: 'Growing, or 5\u00A0cm or more?\nCall a doctor today',
      text: 'A growing patch can be a sign of Lyme disease, even under 5\u00A0cm or without a pale centre. If the practice is closed, call 116\u00A0117.',
    },
    factsSection: 'About the expanding rash',
    unseenTick: {
      title: 'Many never saw a tick',
      text: 'Up to half of people with this rash noticed no bite.',
      illustration: 'A rash, and a magnifying glass that shows only the outline of a tick.',
    },
    fading: {
      title: 'It fades even untreated',
      text: 'The infection can still spread, so see a doctor anyway.',
      illustration: 'Two cross-sections of skin: the rash fades while bacteria spread below it.',
    },
    notes: [
      'It may itch slightly, but seldom hurts or feels hot.',
      'It can appear up to 3 months after the bite, and elsewhere on the body.',
      'On brown or black skin it is harder to see and can look like a bruise.',
      'Trace its edge with a pen to see whether it grows.',
    ],
    checkIn: 'Add check-in',
    recordWithoutTick: 'Record it: no tick seen',
  },
  sources: {
    title: 'Sources',
    reviewTitle: 'No clinician has reviewed this advice',
    reviewText:
      'It is written in our own words from excerpts of these and other sources, some of them second-hand. It does not replace medical advice. The links need an internet connection.',
    topics: {
      removal: 'Removal and aftercare',
      lyme: 'Rash and Lyme disease',
      tbe: 'TBE (FSME)',
      risk: 'Risk check and vaccination',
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
    link: 'When to call 112',
    title: 'Call 112 for:',
    signs: [
      'Severe headache, a stiff neck or light hurting the eyes',
      'Confusion, a seizure or fainting',
      'A drooping face, slurred speech, or new muscle weakness or paralysis',
      'Chest pain, severe breathlessness or a severe allergic reaction',
    ],
  },
};

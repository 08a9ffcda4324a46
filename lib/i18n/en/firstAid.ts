export const firstAid = {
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
      'Severe headache, a stiff neck or pain from light',
      'Confusion, a seizure or fainting',
      'A drooping face, slurred speech or new weakness',
      'Chest pain, severe breathlessness or a severe allergic reaction',
    ],
  },
};

export const reminders = {
  channelName: 'Check-in reminders',
  notification: { title: 'Time for a check-in', body: 'It only takes a few seconds.' },
  banner: {
    overdue: 'Check-in overdue',
    today: 'Check-in due today',
    upcoming_one: 'Next check-in tomorrow',
    upcoming_other: 'Next check-in in {{count}} days',
    action: 'Check in',
  },
  prompt: {
    title: 'Saved. Want a reminder to check?',
    message: 'Signs of infection can appear weeks after a bite.',
    schedule_one: '1 reminder, on {{date}}',
    schedule_other: '{{count}} reminders, until {{date}}',
    privacy: 'Nothing personal on your lock screen',
    settings: 'Turn them off at any time',
    accept: 'Turn on reminders',
  },
};

export const reminders = {
  channelName: 'Check-in reminders',
  notification: { title: 'Time for a check-in', body: 'It only takes a few seconds.' },
  banner: {
    overdue: 'Check-in overdue',
    today: 'Check-in due today',
    upcoming_one: 'Next check-in tomorrow',
    upcoming_other: 'Next check-in in {{count}} days',
    moreDue: '{{count}} more due',
    action: 'Check in',
  },
  prompt: {
    title: 'Want a reminder to check?',
    message: 'An infection can show weeks after a bite.',
    schedule: 'Six short reminders in six weeks',
    privacy: 'Nothing personal on your lock screen',
    settings: 'Change or stop them in Settings',
    accept: 'Turn on reminders',
  },
};

export const crash = {
  appName: 'Pheri',
  title: 'Something went wrong',
  message: 'Everything you saved is safe on this phone.',
  restart: 'Open Pheri again',
};

export const crash = {
  title: 'Something went wrong',
  message: 'Everything you saved is safe on this phone.',
  restart: 'Open Pheri again',
};

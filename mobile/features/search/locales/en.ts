export default {
  all: 'All',
  start: 'One search for everything',
  nothingFound: 'Nothing found',
};

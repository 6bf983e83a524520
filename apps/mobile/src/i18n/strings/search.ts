export const search = {
  title: 'Search',
  fieldLabel: 'Accessories, rooms and scenes',
  filtersLabel: 'Filters',
  filters: {
    lightsOn: 'Lights on',
    unlocked: 'Unlocked',
    open: 'Open',
    noResponse: 'No response',
  },
  accessories: 'Accessories',
  rooms: 'Rooms',
  scenes: 'Scenes',
  promptTitle: 'Find anything in {{homeName}}',
  promptMessage: 'Type a name, a room or a kind of accessory, or choose a filter.',
  noResultsTitle: 'Nothing found',
  noResultsMessage: 'Check the spelling, or try a room or a kind of accessory.',
  noFilterResultsMessage: 'No accessory is in that state at the moment.',
} as const;

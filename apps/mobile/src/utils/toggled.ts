/** The list with an item taken out if it is there, and put in if it is not. */
export const toggled = <Item>(list: Item[], item: Item): Item[] =>
  list.includes(item) ? list.filter((each) => each !== item) : [...list, item];

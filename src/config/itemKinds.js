/** Where an item first came from. */
export const ItemKind = {
  // A saved address.
  LINK: 'link',
  // A feed's entry for the page at its address.
  POST: 'post',
  // A feed's entry that has words of its own about an address: a link blog's, or one of many notes.
  NOTE: 'note',
  // An added file, or pasted text.
  FILE: 'file',
  BOOK: 'book',
  SAMPLE: 'sample',
};

/** Items of these kinds are the page at their address, so two with one address are one story. */
export const PAGE_KINDS = [ItemKind.LINK, ItemKind.POST, ItemKind.BOOK];

// A phone's camera opens the link in the browser. The phone app gets a letter by scanning it.
export {};

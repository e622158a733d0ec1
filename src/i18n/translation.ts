/** The shape of the English messages with any text, which every other language must match. */
export type Translation<Messages> = {
	[Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

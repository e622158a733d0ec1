export const surfacesMessages = {} as const;

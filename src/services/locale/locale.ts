/** One of the phone's preferred locales, in the shape that expo-localization reports. */
export type DeviceLocale = {
	languageCode: string | null;
	regionCode: string | null;
	currencyCode: string | null;
};

export type AutofillService = object

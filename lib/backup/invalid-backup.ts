/** Its message is the cause, in words for the user. */
export class InvalidBackup extends Error {}

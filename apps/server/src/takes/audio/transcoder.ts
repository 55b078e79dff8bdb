export abstract class Transcoder {}

export abstract class Payments {}

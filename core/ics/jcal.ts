/** The library's form of a calendar (RFC 7265). */
export type JCalProperty = [name: string, parameters: Record<string, string>, type: string, value: unknown];
export type JCalComponent = [name: string, properties: JCalProperty[], children: JCalComponent[]];

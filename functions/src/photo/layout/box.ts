/** A run of text on a level page. Units are arbitrary, and y grows downwards. */
export interface TextBox {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

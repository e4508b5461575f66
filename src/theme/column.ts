/** The widest that a screen's one column grows, margins included. */
export const COLUMN_WIDTH = 640

/** How much of one part of the score falls on a class or a teacher. */
export interface Share {
  table: 'classes' | 'teachers';
  id: string;
  amount: number;
}

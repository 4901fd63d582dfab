export const SUBJECTS = {
  maths: { name: 'Mathematics', code: 'MAT', colour: '#4F46E5' },
  english: { name: 'English', code: 'ENG', colour: '#E11D48' },
  science: { name: 'Science', code: 'SCI', colour: '#059669' },
  biology: { name: 'Biology', code: 'BIO', colour: '#16A34A' },
  chemistry: { name: 'Chemistry', code: 'CHE', colour: '#0D9488' },
  physics: { name: 'Physics', code: 'PHY', colour: '#0284C7' },
  history: { name: 'History', code: 'HIS', colour: '#B45309' },
  geography: { name: 'Geography', code: 'GEO', colour: '#65A30D' },
  french: { name: 'French', code: 'FRE', colour: '#2563EB' },
  spanish: { name: 'Spanish', code: 'SPA', colour: '#EA580C' },
  computing: { name: 'Computing', code: 'COM', colour: '#475569' },
  art: { name: 'Art', code: 'ART', colour: '#DB2777' },
  music: { name: 'Music', code: 'MUS', colour: '#9333EA' },
  sport: { name: 'Physical Education', code: 'PE', colour: '#0891B2' },
  clubs: { name: 'Clubs', code: 'CLB', colour: '#CA8A04' },
  seminar: { name: 'Senior Seminar', code: 'SEM', colour: '#7C3AED' },
  workshop: { name: 'Exam Workshop', code: 'EXW', colour: '#9F1239' },
};

export type SubjectId = keyof typeof SUBJECTS;

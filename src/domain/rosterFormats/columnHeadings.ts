import { foldText } from '../common/text';

/** Patterns match a heading that is folded and has no spaces or punctuation. The first match wins. */
const HEADING_PATTERNS = {
  studentNumber: [
    /^(students?|stud|std|matric|matriculation|registration|reg|enroll?ment|roll|candidate|university|campus|banner|learner)(id|no|nr|num|number|code|idno|idnumber)$/,
    /^(sisuserid|sisid|idnumber|idno|orgdefinedid|emplid)$/,
    /^((ogrenci|ogrencinin|ogr|okul)(no|nosu|num|numara|numarasi|id|kimligi)|idnumarasi)$/,
    /^((matrikel|matr|mat|mtk|studenten|student|studierenden|id)(nummer|nr)|matrikel)$/,
    /^((numero|no|code)d?etudiant|matricule|matricula|matricola|αμ|αριθμο[σς]μητρωου)$/,
  ],
  number: [/^(number|numara|numarasi|nummer|numero|номер|kimliknumarasi)$/],
  id: [/^id$/],
  /** Holds either student numbers or a count of the rows. */
  ordinal: [/^(no|nr|num)$/],
  login: [/^(username|userid|login|loginid|sisloginid|kullaniciadi|benutzername|anmeldename)$/],
  fullName: [
    /^(student|students?name|studentfullname|fullname|name(and)?surname|nameofstudent)$/,
    /^((ogrenci|ogrencinin)?adi?(ve)?soyadi?|isimsoyisim|ogrenci|tamadi?)$/,
    /^(vollstandigername|(nach)?namevorname|vorundnachname|studierender?|ονοματεπωνυμο|фио)$/,
  ],
  givenName: [/^(first|(first|given|fore)names?|(ogrenci)?adi?|vornamen?|prenom|ονομα|имя)$/],
  surname: [
    /^(last|(last|sur|family)name|(ogrenci)?soyadi?|soyisim|nachname|familienname)$/,
    /^(nomdefamille|apellidos?|cognome|επωνυμο|фамилия)$/,
  ],
  /** A full name, or whichever half of it has no column of its own. */
  name: [/^(name|isim|nom|nombre|nome)$/],
  /** Describes the student, but is neither a number, a name nor a grade. */
  detail: [
    /^(e?mail|eposta|phone|mobile|telephone|telefon|ceptel|tckimlik|tcno|dateofbirth|birth|dogum|geburts)/,
    /^(groups?|gruplar|grup|gruppen?|section|sube|sinifi?|institution|kurum|department|bolumu?|abteilung)$/,
    /^(signature|imza|unterschrift|lastaccess|availability|integrationid|rootaccount|childcourseid)$/,
    /^(sira|sirano|sno|slno|lfdnr|middlename|suspended)$/,
  ],
  /** Computed or stamped by a learning platform. */
  readOnly: [
    /^(lastdownloaded|budersten|zuletztausdiesemkurs|endoflineindicator)/,
    /^(coursetotal|derstoplami|kursgesamt|weightedtotal|totaltotalpts)/,
  ],
};

export type HeadingRole = keyof typeof HEADING_PATTERNS;

const HEADING_ROLES = Object.keys(HEADING_PATTERNS) as HeadingRole[];
const MAX_HEADING_LENGTH = 100;
const MAX_EXAMINED_CELL_COUNT = 50;

export function getHeadingRole(heading: string): HeadingRole | null {
  if (heading.length > MAX_HEADING_LENGTH) return null;
  const key = foldText(heading)
    .replace(/[#№]|n[°º]/g, 'no')
    .replace(/[\s.,:*'’()[\]/&_-]+/g, '');
  return (
    HEADING_ROLES.find(role => HEADING_PATTERNS[role].some(pattern => pattern.test(key))) ?? null
  );
}

/** One known word is not enough: a title row or a student's row can hold one. */
export function isRosterHeader(cells: readonly string[]): boolean {
  const leadingCells = cells.slice(0, MAX_EXAMINED_CELL_COUNT);
  if (leadingCells.some(cell => /^\s*\d{5,}\s*$/.test(cell))) return false;
  const roles = leadingCells.map(getHeadingRole).filter(role => role !== null);
  return roles.length >= 2 && roles.some(role => role !== 'detail');
}

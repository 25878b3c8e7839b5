// Package lettercase converts the upper-case names and addresses of agency files to title case.
package lettercase

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

var (
	wordPattern = regexp.MustCompile(`[\pL\pN]+(?:'\pL+)?`)
	// surnamePattern matches names such as MCLEAN and O'NEIL.
	surnamePattern = regexp.MustCompile(`^(MC|[ODL]')(\pL{2,})$`)
	ordinalPattern = regexp.MustCompile(`^\d+(ST|ND|RD|TH)$`)

	minorWords = strings.Fields("AN AND AT BY DBA DE DEL FOR IN OF ON THE TO")
	// A word without a vowel is taken as an acronym, unless it is one of these abbreviations.
	abbreviations = strings.Fields("BLDG BLVD CNTR CTR DR FT GRP HLTH HTS JR LN LTD MT PKWY PL PLZ RD SGT SQ SR ST SVCS TRL WM")
	// acronyms lists the common ones that have a vowel.
	acronyms = strings.Fields(`AFB AHMC AHN AMG APH ARH CAH CAMC CHI ER HCA II III IHS IU IV LSU LTAC LTACH MUSC NE NY NYC NYU
		OHSU OSF OSU OU PAM PIH PO SE SUNY UAB UC UCI UCLA UCSD UCSF UF UH UHS UK UM UMC UMD UNC UNM UPMC US USA USC
		UT UTMB UVA UW VA VAMC VCU`)
	// insignificantWords do not distinguish two spellings of a name.
	insignificantWords = strings.Fields("THE INC LLC LLP LP LTD CORP")
)

// Restore returns text unchanged when it has a lower-case letter. Otherwise it returns knownSpelling,
// if that is the same name in mixed case, or else text in title case.
func Restore(text, knownSpelling string) string {
	switch {
	case hasLowerCase(text):
		return text
	case hasLowerCase(knownSpelling) && toComparisonKey(text) == toComparisonKey(knownSpelling):
		return knownSpelling
	default:
		return toTitleCase(text)
	}
}

func hasLowerCase(text string) bool { return strings.ContainsFunc(text, unicode.IsLower) }

func toComparisonKey(name string) string {
	words := strings.FieldsFunc(strings.ToUpper(strings.ReplaceAll(name, ".", "")), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return strings.Join(slices.DeleteFunc(words, func(word string) bool { return slices.Contains(insignificantWords, word) }), "")
}

func toTitleCase(text string) string {
	wordCount := 0
	return wordPattern.ReplaceAllStringFunc(text, func(word string) string {
		wordCount++
		if wordCount > 1 && slices.Contains(minorWords, word) {
			return strings.ToLower(word)
		}
		return convertWord(word)
	})
}

func convertWord(word string) string {
	if strings.ContainsFunc(word, unicode.IsDigit) {
		return ordinalPattern.ReplaceAllStringFunc(word, strings.ToLower)
	}
	if isAcronym(word) {
		return word
	}
	if match := surnamePattern.FindStringSubmatch(word); match != nil {
		return capitalizeWord(match[1]) + capitalizeWord(match[2])
	}
	return capitalizeWord(word)
}

func isAcronym(word string) bool {
	hasOnlyConsonants := strings.Trim(word, "BCDFGHJKLMNPQRSTVWXZ") == ""
	return slices.Contains(acronyms, word) || (hasOnlyConsonants && !slices.Contains(abbreviations, word))
}

func capitalizeWord(upperCaseWord string) string {
	_, initialSize := utf8.DecodeRuneInString(upperCaseWord)
	return upperCaseWord[:initialSize] + strings.ToLower(upperCaseWord[initialSize:])
}

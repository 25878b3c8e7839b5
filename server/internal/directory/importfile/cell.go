package importfile

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
	"golang.org/x/text/width"
)

const (
	maxTextLength   = 200
	sourceSeparator = ":"
	zeroWidthSpace  = '\u200b'
	byteOrderMark   = '\ufeff'
)

var (
	unavailableMarkers = []string{"NOT AVAILABLE", "-999", "-999.0", "N/A", "#N/A", "NULL"}

	scientificNotationPattern = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d+$`)
	zeroFractionPattern       = regexp.MustCompile(`^(\+?\d+)[.,]00?$`)
	groupedDigitsPattern      = regexp.MustCompile(`^\d{1,3}([,.' ]\d{3})+$`)
)

// cleanCell trims the text, reduces each run of spaces and control characters to one space,
// and replaces typographic and full-width characters with those that a user types in a search.
func cleanCell(text string) string {
	words := strings.FieldsFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character) || character == zeroWidthSpace || character == byteOrderMark
	})
	return norm.NFC.String(width.Fold.String(strings.Map(replacePunctuation, strings.Join(words, " "))))
}

func replacePunctuation(character rune) rune {
	switch character {
	case '‘', '’':
		return '\''
	case '−', '–':
		return '-'
	default:
		return character
	}
}

// toKey reduces text to its lower-case letters and digits, so that "Source ID" equals "source_id".
func toKey(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, text)
}

func isUnavailable(text string) bool {
	return slices.ContainsFunc(unavailableMarkers, func(marker string) bool { return strings.EqualFold(marker, text) })
}

// parseText returns a copy, because a cell shares the memory of its whole row.
func parseText(text string) (string, error) {
	if utf8.RuneCountInString(text) > maxTextLength {
		return "", fmt.Errorf("is longer than %d characters", maxTextLength)
	}
	return strings.Clone(text), nil
}

// restoreDigits undoes a spreadsheet's formatting of a digit string: ="0123", '0123 and 123.0.
func restoreDigits(text string) (string, error) {
	if scientificNotationPattern.MatchString(text) {
		return "", errors.New("is in scientific notation, which loses digits; format the column as text")
	}
	return zeroFractionPattern.ReplaceAllString(strings.Trim(text, `="'`), "$1"), nil
}

func parseSourceID(text, source string) (string, error) {
	text, err := restoreDigits(text)
	switch {
	case err != nil:
		return "", err
	case toKey(text) == "":
		return "", errors.New("has no letter or digit")
	case source != "":
		text = source + sourceSeparator + text
	}
	return parseText(NormalizeSourceID(text))
}

// NormalizeSourceID returns the stored form of "ID" or "SOURCE:ID". It drops leading zeros, which spreadsheets strip,
// and thousands separators, which they add.
func NormalizeSourceID(sourceID string) string {
	sourceID = strings.TrimSpace(sourceID)
	idIndex := strings.Index(sourceID, sourceSeparator) + 1
	prefix, id := sourceID[:idIndex], sourceID[idIndex:]
	if groupedDigitsPattern.MatchString(id) {
		id = toKey(id)
	}
	return strings.ToLower(prefix) + cmp.Or(strings.TrimLeft(id, "0"), "0")
}

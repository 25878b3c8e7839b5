package importfile

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"wardline/server/internal/directory/lettercase"
	"wardline/server/internal/model"
)

const (
	// MaxUnitBedCount is the largest total of one unit.
	MaxUnitBedCount    = 999
	maxStateCodeLength = 3
)

// typeByKey holds Wardline's types and HIFLD's.
var typeByKey = map[string]model.HospitalType{
	"general":          model.HospitalTypeGeneral,
	"generalacutecare": model.HospitalTypeGeneral,
	"criticalaccess":   model.HospitalTypeCriticalAccess,
	"children":         model.HospitalTypeChildren,
	"psychiatric":      model.HospitalTypePsychiatric,
	"rehabilitation":   model.HospitalTypeRehabilitation,
	"longtermcare":     model.HospitalTypeLongTermCare,
	"chronicdisease":   model.HospitalTypeOther,
	"military":         model.HospitalTypeOther,
	"special":          model.HospitalTypeOther,
	"women":            model.HospitalTypeOther,
	"other":            model.HospitalTypeOther,
	"":                 model.HospitalTypeOther,
}

var (
	traumaLevels       = []string{"I", "II", "III", "IV", "V"}
	traumaLevelPattern = regexp.MustCompile(`^(?:level)?(i{1,3}|iv|v|[1-5])(?:adult|pediatric|trauma|center)*(rehab)?$`)
	// stateTraumaDesignations have no level. CTH, for example, is a community trauma hospital.
	stateTraumaDesignations = []string{"ath", "cth", "parc", "pediatric", "regional", "rtc", "rth", "trf", "trh"}
)

func parseType(text string) (model.HospitalType, error) {
	hospitalType, isKnown := typeByKey[toKey(text)]
	if !isKnown {
		return "", errors.New("is not general, criticalAccess, children, psychiatric, rehabilitation, longTermCare or other")
	}
	return hospitalType, nil
}

func parseState(text string) (string, error) {
	if code := toKey(text); len(code) <= maxStateCodeLength {
		return parseText(strings.ToUpper(code))
	}
	return parseText(lettercase.Restore(text, ""))
}

// parseTrauma reads the first designation of a list such as "LEVEL I ADULT, LEVEL II PEDIATRIC".
func parseTrauma(text string) (Trauma, error) {
	firstDesignation, _, _ := strings.Cut(text, ",")
	key := toKey(firstDesignation)
	if key == "" || key == "no" || key == "none" {
		return Trauma{}, nil
	}
	if slices.Contains(stateTraumaDesignations, key) {
		return Trauma{IsDesignated: true}, nil
	}
	match := traumaLevelPattern.FindStringSubmatch(key)
	if match == nil {
		return Trauma{}, errors.New("is not a trauma level from I to V")
	}
	level, isRehabilitation := strings.ToUpper(match[1]), match[2] != ""
	if isRehabilitation {
		return Trauma{}, nil // A trauma rehabilitation service takes no acute trauma.
	}
	if number, err := strconv.Atoi(level); err == nil {
		level = traumaLevels[number-1]
	}
	return Trauma{IsDesignated: true, Level: level}, nil
}

func parseBoolean(text string) (bool, error) {
	switch toKey(text) {
	case "yes", "y", "true", "1":
		return true, nil
	case "no", "n", "false", "0", "":
		return false, nil
	default:
		return false, errors.New("is not yes or no")
	}
}

func parseIsClosed(text string) (bool, error) {
	switch strings.ToLower(text) {
	case "closed":
		return true, nil
	case "open", "":
		return false, nil
	default:
		return false, errors.New("is not open or closed")
	}
}

// parseSpecialties accepts ids and labels in any case.
func parseSpecialties(text string) (specialties model.Specialties, unknownNames []string) {
	for name := range strings.FieldsFuncSeq(text, func(character rune) bool { return strings.ContainsRune("|,;", character) }) {
		key := toKey(name)
		if specialty, isFound := model.FindSpecialty(key); isFound {
			specialties = append(specialties, specialty)
		} else if key != "" {
			unknownNames = append(unknownNames, strings.TrimSpace(name))
		}
	}
	return specialties, unknownNames
}

func parseCount(text string) (int, error) {
	text, err := restoreDigits(text)
	if err != nil || text == "" {
		return 0, err
	}
	count, err := strconv.Atoi(text)
	if err != nil || count < 0 {
		return 0, errors.New("is not a whole number of beds")
	}
	return count, nil
}

func parseUnitBedCount(text string) (int, error) {
	count, err := parseCount(text)
	if count > MaxUnitBedCount {
		return 0, fmt.Errorf("exceeds %d beds", MaxUnitBedCount)
	}
	return count, err
}

// Package phone converts telephone numbers to their stored form.
package phone

import (
	"errors"

	"github.com/nyaruka/phonenumbers"
)

// DefaultRegion is assumed for a number without a country code.
const DefaultRegion = "US"

var ErrInvalid = errors.New("is not a complete telephone number")

// Normalize returns the number in E.164 with an optional extension, such as "+12025550142;ext=12".
func Normalize(text, region string) (string, error) {
	number, err := phonenumbers.Parse(text, region)
	if err != nil || phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return "", ErrInvalid
	}
	normalized := phonenumbers.Format(number, phonenumbers.E164)
	if extension := number.GetExtension(); extension != "" {
		normalized += ";ext=" + extension
	}
	return normalized, nil
}

// IsRegion reports whether region is an upper-case ISO 3166 code that has a numbering plan.
func IsRegion(region string) bool { return phonenumbers.GetSupportedRegions()[region] }

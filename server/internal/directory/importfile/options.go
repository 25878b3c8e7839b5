package importfile

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"wardline/server/internal/phone"
)

const DefaultEncoding = "utf-8"

var sourcePattern = regexp.MustCompile(`^[a-z][a-z0-9_-]{0,31}$`)

// Options describes a file. The zero value reads Wardline's format and the HIFLD file.
type Options struct {
	// HeaderByColumn maps a column of Wardline's format to its header in the file.
	HeaderByColumn map[string]string
	Encoding       string
	// PhoneRegion is the ISO 3166 code of the hospitals' country.
	PhoneRegion string
	// Source is the namespace of the file's ids.
	Source string
}

// normalize applies the defaults and validates the options.
func (o Options) normalize() (Options, error) {
	o.Encoding = cmp.Or(o.Encoding, DefaultEncoding)
	o.PhoneRegion = strings.ToUpper(cmp.Or(o.PhoneRegion, phone.DefaultRegion))
	o.Source = strings.ToLower(o.Source)
	if !phone.IsRegion(o.PhoneRegion) {
		return o, fmt.Errorf("--phone-region (%q) is not a two-letter country code, such as US or GB", o.PhoneRegion)
	}
	if o.Source != "" && !sourcePattern.MatchString(o.Source) {
		return o, fmt.Errorf("--source (%q) must be a letter followed by at most 31 letters, digits, hyphens or underscores", o.Source)
	}
	for column := range o.HeaderByColumn {
		if !slices.Contains(allColumns, column) {
			return o, fmt.Errorf("--column name (%q) is not one of %s", column, strings.Join(allColumns, ", "))
		}
	}
	return o, nil
}

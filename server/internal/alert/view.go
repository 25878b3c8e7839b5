package alert

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"wardline/server/internal/model"
)

// View is an alert with the names that its reader needs.
type View struct {
	model.Alert
	HospitalName string
	ProjectLabel string
	// TeamID is the project's team. A publish that overlaps a member's removal can leave that member an alert.
	TeamID uuid.UUID
}

var diversionLabels = map[model.Diversion]string{
	model.DiversionOpen:      "Open",
	model.DiversionDiverting: "Diverting",
	model.DiversionClosed:    "Closed",
}

// bedTypeLabels are the forms used inside a sentence.
var bedTypeLabels = map[model.BedType]string{
	model.BedTypeICU:       "ICU",
	model.BedTypeStepDown:  "step-down",
	model.BedTypeMedSurg:   "med-surg",
	model.BedTypePediatric: "pediatric",
	model.BedTypeNICU:      "NICU",
	model.BedTypePsych:     "psych",
	model.BedTypeBurn:      "burn",
}

func (v *View) beforeState() watchedState {
	return watchedState{v.BeforeDiversion, v.BeforeOpenBeds, v.BeforeHasSpecialty}
}

func (v *View) afterState() watchedState {
	return watchedState{&v.AfterDiversion, v.AfterOpenBeds, v.AfterHasSpecialty}
}

// CanAccept reports whether the hospital is now open, with a bed and the specialty.
func (v *View) CanAccept() bool { return v.afterState().canAccept() }

func (v *View) FormatBefore() string { return v.formatState(v.beforeState()) }

func (v *View) FormatAfter() string { return v.formatState(v.afterState()) }

// FormatTitle names the most important difference between the two states. It ignores Kind,
// because a later merge may have reverted the change that set Kind.
func (v *View) FormatTitle() string {
	before, after := v.beforeState(), v.afterState()
	switch {
	case before.equals(after):
		return "Back to " + v.FormatAfter()
	case classifyChange(before, after) == model.AlertDiversionChanged:
		return "Now " + string(v.AfterDiversion)
	case before.hasSpecialty && !after.hasSpecialty:
		return v.Specialty.Label() + " unavailable"
	case before.diversion == nil, !model.HaveEqualValues(before.openBeds, after.openBeds):
		return v.formatBedChange()
	default:
		return v.Specialty.Label() + " available"
	}
}

func (v *View) formatBedChange() string {
	switch before, after := v.BeforeOpenBeds, v.AfterOpenBeds; {
	case before == nil && after == nil:
		return fmt.Sprintf("No %s unit", bedTypeLabels[v.BedType])
	case after == nil:
		return fmt.Sprintf("No %s unit any more", bedTypeLabels[v.BedType])
	case *after == 0:
		return fmt.Sprintf("No %s beds left", bedTypeLabels[v.BedType])
	case before == nil:
		return v.formatBedCount(*after) + " open"
	case *after > *before:
		return v.formatBedCount(*after-*before) + " opened"
	default:
		return "Down to " + v.formatBedCount(*after)
	}
}

func (v *View) formatState(state watchedState) string {
	if state.diversion == nil {
		return "Not reporting"
	}
	parts := []string{diversionLabels[*state.diversion]}
	if state.openBeds == nil {
		parts = append(parts, "no "+bedTypeLabels[v.BedType]+" unit")
	} else {
		parts = append(parts, v.formatBedCount(*state.openBeds))
	}
	if !state.hasSpecialty {
		parts = append(parts, "no "+v.Specialty.Label())
	}
	return strings.Join(parts, ", ")
}

func (v *View) formatBedCount(bedCount int) string {
	if bedCount == 1 {
		return "1 " + bedTypeLabels[v.BedType] + " bed"
	}
	return fmt.Sprintf("%d %s beds", bedCount, bedTypeLabels[v.BedType])
}

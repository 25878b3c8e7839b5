package hospital

import (
	"cmp"
	"fmt"
	"time"

	"wardline/server/internal/model"
	"wardline/server/internal/phone"
)

// StatusInput is a publish. A nil field and an unlisted unit keep their values and timestamps.
type StatusInput struct {
	Units           []UnitInput
	Diversion       *model.Diversion
	DiversionReason *string
	Specialties     model.Specialties
	TransferPhone   *string
	ExpectedVersion *int
}

// UnitInput with TotalBeds 0 removes the unit.
type UnitInput struct {
	BedType   model.BedType
	TotalBeds int
	OpenBeds  int
}

func (input StatusInput) validate(hospital *model.Hospital) error {
	for index, unit := range input.Units {
		if unit.OpenBeds > unit.TotalBeds {
			return model.NewFieldError(fmt.Sprintf("units[%d].openBeds", index),
				"(%d) exceeds totalBeds (%d) for bedType %q", unit.OpenBeds, unit.TotalBeds, unit.BedType)
		}
	}
	const firstPublishProblem = "is required in a hospital's first publish"
	isFirstPublish := !hospital.IsReporting()
	switch {
	case input.ExpectedVersion != nil && *input.ExpectedVersion != hospital.Version:
		return model.NewError(model.CodeVersionConflict,
			"expectedVersion (%d) is not the current version (%d)", *input.ExpectedVersion, hospital.Version)
	case isFirstPublish && input.Units == nil:
		return model.NewFieldError("units", firstPublishProblem)
	case isFirstPublish && input.Diversion == nil:
		return model.NewFieldError("diversion", firstPublishProblem)
	case isFirstPublish && input.Specialties == nil:
		return model.NewFieldError("specialties", firstPublishProblem)
	case input.isEmpty():
		return model.NewFieldError("units", "is required when no other field is given")
	default:
		return nil
	}
}

func (input StatusInput) isEmpty() bool {
	return len(input.Units) == 0 && input.Diversion == nil && input.DiversionReason == nil &&
		input.Specialties == nil && input.TransferPhone == nil
}

// applyTo returns the hospital row after the publish.
func (input StatusInput) applyTo(hospital model.Hospital, publishedAt time.Time) (model.Hospital, error) {
	if input.Diversion != nil && (*input.Diversion != hospital.Diversion || !hospital.IsReporting()) {
		hospital.Diversion = *input.Diversion
		hospital.DiversionReason = nil
		hospital.DiversionChangedAt = &publishedAt
	}
	if hospital.Diversion != model.DiversionOpen {
		hospital.DiversionReason = cmp.Or(input.DiversionReason, hospital.DiversionReason)
		if hospital.DiversionReason == nil {
			return hospital, model.NewFieldError("diversionReason", "is required for diversion %q", hospital.Diversion)
		}
	}
	if input.TransferPhone != nil {
		number, err := phone.Normalize(*input.TransferPhone, phone.DefaultRegion)
		if err != nil {
			return hospital, model.NewFieldError("transferPhone", "(%q) %s", *input.TransferPhone, err)
		}
		hospital.TransferPhone = &number
	}
	if input.Specialties != nil {
		hospital.Specialties = input.Specialties
	}
	hospital.StatusUpdatedAt = &publishedAt
	hospital.Version++
	return hospital, nil
}

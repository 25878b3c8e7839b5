package directory

import (
	"maps"
	"reflect"
	"slices"

	"wardline/server/internal/directory/importfile"
	"wardline/server/internal/directory/lettercase"
	"wardline/server/internal/model"
)

var specialtyByType = map[model.HospitalType]model.Specialty{
	model.HospitalTypePsychiatric: "psychiatry",
	model.HospitalTypeChildren:    "pediatrics",
}

// listing is a hospital with the totals of its units.
type listing struct {
	hospital  model.Hospital
	totalBeds map[model.BedType]int
}

func (l *listing) equals(other *listing) bool {
	return reflect.DeepEqual(&l.hospital, &other.hospital) && maps.Equal(l.totalBeds, other.totalBeds)
}

// mergeEntry returns the listing after the import of entry. A reporting hospital keeps its specialties and units.
func mergeEntry(stored *listing, entry *importfile.Entry) *listing {
	merged := &listing{hospital: mergeDirectoryFields(stored.hospital, entry), totalBeds: stored.totalBeds}
	if !stored.hospital.IsReporting() {
		merged.hospital.Specialties = mergeSpecialties(stored.hospital.Specialties, entry)
		merged.totalBeds = mergeTotalBeds(stored.totalBeds, entry)
	}
	return merged
}

func mergeDirectoryFields(hospital model.Hospital, entry *importfile.Entry) model.Hospital {
	hospital.Name = lettercase.Restore(entry.Name, hospital.Name)
	hospital.Lat, hospital.Lng = entry.Position.Lat, entry.Position.Lng
	hospital.Type = model.GetOrDefault(entry.Type, hospital.Type)
	hospital.State = model.GetOrDefault(entry.State, hospital.State)
	hospital.HasHelipad = model.GetOrDefault(entry.HasHelipad, hospital.HasHelipad)
	hospital.IsDelisted = model.GetOrDefault(entry.IsClosed, hospital.IsDelisted)
	if entry.Address != nil {
		hospital.Address = lettercase.Restore(*entry.Address, hospital.Address)
	}
	if entry.City != nil {
		hospital.City = lettercase.Restore(*entry.City, hospital.City)
	}
	if entry.Phone != nil {
		hospital.MainPhone = model.OmitEmpty(entry.Phone)
	}
	if entry.Trauma != nil {
		hospital.TraumaLevel = model.OmitEmpty(&entry.Trauma.Level)
	}
	// HIFLD lists some large acute hospitals as long-term care, which Search would rank last.
	if hospital.Type == model.HospitalTypeLongTermCare && entry.IsTraumaCenter() {
		hospital.Type = model.HospitalTypeGeneral
	}
	return hospital
}

// mergeSpecialties returns the entry's list. Without one, it adds to the stored list what the entry's other values imply.
func mergeSpecialties(stored model.Specialties, entry *importfile.Entry) model.Specialties {
	merged := model.GetOrDefault(entry.Specialties, slices.Concat(stored, listImpliedSpecialties(entry)))
	merged = slices.Compact(slices.Sorted(slices.Values(merged)))
	if slices.Equal(merged, slices.Sorted(slices.Values(stored))) {
		return stored
	}
	return merged
}

func listImpliedSpecialties(entry *importfile.Entry) model.Specialties {
	var specialties model.Specialties
	if entry.IsTraumaCenter() {
		specialties = append(specialties, "trauma")
	}
	if specialty, isImplied := specialtyByType[model.GetOrDefault(entry.Type, "")]; isImplied {
		specialties = append(specialties, specialty)
	}
	return specialties
}

func mergeTotalBeds(stored map[model.BedType]int, entry *importfile.Entry) map[model.BedType]int {
	merged := map[model.BedType]int{}
	maps.Copy(merged, stored)
	maps.Copy(merged, entry.TotalBeds)
	// Only a psychiatric hospital's overall total identifies a bed type. Totals by unit take precedence over it.
	if len(merged) == 0 && entry.HospitalBedCount != nil && model.PointsTo(entry.Type, model.HospitalTypePsychiatric) {
		merged[model.BedTypePsych] = min(*entry.HospitalBedCount, importfile.MaxUnitBedCount)
	}
	maps.DeleteFunc(merged, func(_ model.BedType, bedCount int) bool { return bedCount == 0 })
	return merged
}

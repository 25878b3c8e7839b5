package httpapi

import (
	"context"
	"math"

	"wardline/server/internal/geo"
	"wardline/server/internal/hospital"
	"wardline/server/internal/model"
)

const defaultMaxKm = 100

func (h *Handlers) SearchHospitals(ctx context.Context, request SearchHospitalsRequestObject) (SearchHospitalsResponseObject, error) {
	params := request.Params
	result, err := h.Hospitals.Search(ctx, getActor(ctx), hospital.SearchInput{
		Need:              hospital.Need{BedType: params.BedType, Specialty: params.Specialty},
		Origin:            geo.Point{Lat: params.Lat, Lng: params.Lng},
		MaxKm:             model.GetOrDefault(params.MaxKm, defaultMaxKm),
		OpenBedsOnly:      model.GetOrDefault(params.OpenBedsOnly, false),
		ExcludeDiverting:  model.GetOrDefault(params.ExcludeDiverting, false),
		ExcludeHospitalID: params.ExcludeHospitalID,
		Sort:              model.GetOrDefault(params.Sort, model.SortDistance),
		Page:              toPage(params.Limit, params.Offset),
	})
	items := convertItems(result.Items, toHospitalMatch)
	return SearchHospitals200JSONResponse{Items: items, HasMore: result.HasMore, TotalCount: result.TotalCount}, err
}

func (h *Handlers) GetHospital(ctx context.Context, request GetHospitalRequestObject) (GetHospitalResponseObject, error) {
	var need *hospital.Need
	if request.Params.BedType != nil {
		need = &hospital.Need{BedType: *request.Params.BedType, Specialty: request.Params.Specialty}
	}
	detail, err := h.Hospitals.Get(ctx, getActor(ctx), request.ID, need)
	return GetHospital200JSONResponse(toHospital(detail)), err
}

func (h *Handlers) GetBedHistory(ctx context.Context, request GetBedHistoryRequestObject) (GetBedHistoryResponseObject, error) {
	history, err := h.Hospitals.GetBedHistory(ctx, getActor(ctx), request.ID, request.Params.BedType)
	items := convertItems(history.Counts, func(count hospital.BedCount) BedCount { return BedCount(count) })
	return GetBedHistory200JSONResponse{From: history.From, To: history.To, Items: items}, err
}

func toHospitalMatch(match *hospital.Match) HospitalMatch {
	row := &match.Hospital
	diversion, diversionReason := row.EffectiveDiversion()
	return HospitalMatch{
		ID:              row.ID,
		Name:            row.Name,
		Type:            row.Type,
		City:            row.City,
		State:           row.State,
		Lat:             row.Lat,
		Lng:             row.Lng,
		TransferPhone:   row.Phone(),
		IsMainLine:      row.TransferPhone == nil,
		Specialties:     row.Specialties,
		Diversion:       diversion,
		DiversionReason: diversionReason,
		StatusUpdatedAt: row.StatusUpdatedAt,
		DistanceKm:      math.Round(match.DistanceKm*10) / 10,
		OpenBeds:        match.OpenBeds,
		BedsUpdatedAt:   match.BedsUpdatedAt,
		IsUnconfirmed:   match.IsUnconfirmed(),
		Probability:     toProbability(match.Probability),
	}
}

func toHospital(detail hospital.Detail) Hospital {
	row := &detail.Hospital
	diversion, diversionReason := row.EffectiveDiversion()
	return Hospital{
		ID:                 row.ID,
		Name:               row.Name,
		Type:               row.Type,
		Address:            row.Address,
		City:               row.City,
		State:              row.State,
		Lat:                row.Lat,
		Lng:                row.Lng,
		TransferPhone:      row.Phone(),
		IsMainLine:         row.TransferPhone == nil,
		TraumaLevel:        row.TraumaLevel,
		HasHelipad:         row.HasHelipad,
		Specialties:        row.Specialties,
		Diversion:          diversion,
		DiversionReason:    diversionReason,
		DiversionChangedAt: row.DiversionChangedAt,
		StatusUpdatedAt:    row.StatusUpdatedAt,
		Version:            row.Version,
		Units:              convertItems(detail.Units, toUnit),
		IsUnconfirmed:      detail.IsUnconfirmed,
		Probability:        toProbability(detail.Probability),
		Publishing:         toPublishing(detail.Publishing),
	}
}

func toUnit(unit model.Unit) Unit {
	return Unit{
		ID:         unit.ID,
		HospitalID: unit.HospitalID,
		BedType:    unit.BedType,
		TotalBeds:  unit.TotalBeds,
		OpenBeds:   unit.OpenBeds,
		UpdatedAt:  unit.UpdatedAt,
	}
}

func toProbability(probability *hospital.Probability) *Probability {
	if probability == nil {
		return nil
	}
	return &Probability{
		Percent:         probability.Percent,
		StalePercent:    probability.StalePercent,
		BasePercent:     probability.BasePercent,
		AcceptedCount:   probability.AcceptedCount,
		DeclinedCount:   probability.DeclinedCount,
		BedFactor:       float64(probability.BedFactor) / 100,
		StaleBedFactor:  float64(probability.StaleBedFactor) / 100,
		DiversionFactor: float64(probability.DiversionFactor) / 100,
		HasSpecialty:    probability.HasSpecialty,
		IsLowConfidence: probability.IsLowConfidence,
		IsStale:         probability.IsStale,
	}
}

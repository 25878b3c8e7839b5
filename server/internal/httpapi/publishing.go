package httpapi

import (
	"context"

	"wardline/server/internal/hospital"
	"wardline/server/internal/model"
)

func (h *Handlers) PublishStatus(ctx context.Context, request PublishStatusRequestObject) (PublishStatusResponseObject, error) {
	body := request.Body
	input := hospital.StatusInput{
		Diversion:       body.Diversion,
		DiversionReason: model.OmitEmpty(body.DiversionReason),
		Specialties:     model.GetOrDefault(body.Specialties, nil),
		TransferPhone:   model.OmitEmpty(body.TransferPhone),
		ExpectedVersion: body.ExpectedVersion,
	}
	if body.Units != nil {
		input.Units = convertItems(*body.Units, func(unit UnitInput) hospital.UnitInput {
			return hospital.UnitInput{BedType: unit.BedType, TotalBeds: *unit.TotalBeds, OpenBeds: *unit.OpenBeds}
		})
	}
	detail, err := h.Hospitals.Publish(ctx, getActor(ctx), request.ID, input)
	return PublishStatus200JSONResponse(toHospital(detail)), err
}

func (h *Handlers) GetDemand(ctx context.Context, request GetDemandRequestObject) (GetDemandResponseObject, error) {
	demand, err := h.Hospitals.GetDemand(ctx, getActor(ctx), request.ID, request.Params.BedType)
	return GetDemand200JSONResponse{
		OpenBeds:      demand.OpenBeds,
		WatchCount:    demand.WatchCount,
		PendingCount:  demand.PendingCount,
		AcceptedCount: demand.AcceptedCount,
		DeclinedCount: demand.DeclinedCount,
		DeclineReasons: convertItems(demand.DeclineReasons, func(count hospital.DeclineReasonCount) DeclineReasonCount {
			return DeclineReasonCount{Reason: &count.Reason, Count: count.Count}
		}),
	}, err
}

func (h *Handlers) CreateAPIKey(ctx context.Context, request CreateAPIKeyRequestObject) (CreateAPIKeyResponseObject, error) {
	apiKey, err := h.Hospitals.CreateAPIKey(ctx, getActor(ctx), request.ID)
	return CreateAPIKey201JSONResponse{APIKey: apiKey}, err
}

func (h *Handlers) RevokeAPIKey(ctx context.Context, request RevokeAPIKeyRequestObject) (RevokeAPIKeyResponseObject, error) {
	return RevokeAPIKey204Response{}, h.Hospitals.RevokeAPIKey(ctx, getActor(ctx), request.ID)
}

func toPublishing(publishing *hospital.Publishing) *Publishing {
	if publishing == nil {
		return nil
	}
	return &Publishing{
		LastPublisherName:     publishing.LastPublisherName,
		IsLastPublishFromFeed: publishing.IsLastPublishFromFeed,
		APIKeyCreatedAt:       publishing.APIKeyCreatedAt,
		APIKeyCreatorName:     publishing.APIKeyCreatorName,
	}
}

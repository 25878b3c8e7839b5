package httpapi

import "context"

func (h *Handlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse{HealthJSONResponse{Status: "ok"}}, nil
}

func (h *Handlers) ProbeHealth(context.Context, ProbeHealthRequestObject) (ProbeHealthResponseObject, error) {
	return ProbeHealth200Response{}, nil
}

func (h *Handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	return GetReadiness200JSONResponse{HealthJSONResponse{Status: "ok"}}, h.DB.WithContext(ctx).Exec("SELECT 1").Error
}

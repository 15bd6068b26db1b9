# PENDING(alerts)
from fastapi import APIRouter

router = APIRouter()
